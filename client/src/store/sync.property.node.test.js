import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import {
  aMeal,
  createPhone,
  senderTo,
  losingReplies,
  offline,
  onlyFor,
  phonesOfOneUser,
  reliable,
} from '../../testing/devices';
import { serverAddress, startServer } from '../../testing/server';

const HOUR_MS = 3_600_000;
const RUNS = { seed: Number(process.env.SEED ?? 7), numRuns: Number(process.env.RUNS ?? 25) };

let stopServer;
beforeAll(async () => {
  stopServer = await startServer();
});
afterAll(() => stopServer());

const networks = {
  reliable,
  offline,
  pushReplyLost: onlyFor('PUT /sync', losingReplies),
  pullLost: onlyFor('GET /sync', offline),
  pullReplyLost: onlyFor('GET /sync', losingReplies),
  refreshReplyLost: onlyFor('POST /auth/refresh', losingReplies),
  pushRepeated: onlyFor('PUT /sync', (_, deliver) => deliver().then(deliver)),
};

const step = (action, fields) => fc.record({ action: fc.constant(action), phone: fc.nat(2), ...fields });
const skewHours = fc.constantFrom(-9, -2, 0, 3, 12);
const meal = fc.nat(2);
const everydaySteps = [
  {
    weight: 4,
    arbitrary: step('save', { meal, date: fc.constantFrom('2021-01-31', '2021-02-01', '2024-03-18') }),
  },
  { weight: 2, arbitrary: step('delete', { meal }) },
  { weight: 3, arbitrary: step('sync', { network: fc.constant('reliable') }) },
  { weight: 3, arbitrary: step('sync', { network: fc.constantFrom(...Object.keys(networks)) }) },
  { weight: 1, arbitrary: step('restart') },
];
const historyOf = (steps) => fc.array(fc.oneof(...steps), { maxLength: 40, size: 'max' });

/** Plays a history, then lets everyone sync. Gives each meal's edits in true order, and the version that stayed. */
async function play(history, phones, { tick = () => {}, route = (network) => network } = {}) {
  const meals = [0, 1, 2].map(() => ({ id: randomUUID(), edits: [] }));
  const actions = {
    async save(phone, { meal, date }, label) {
      const { id, edits } = meals[meal];
      await phone.replica.update('meals', id, (current) => {
        edits.push({ label, replaces: current?.rawText });
        return aMeal(label, { id, date });
      });
    },
    async delete(phone, { meal }) {
      const { id, edits } = meals[meal];
      await phone.replica.update('meals', id, (current) => {
        if (current) edits.push({ label: undefined, replaces: current.rawText });
        return null;
      });
    },
    async sync(phone, { network }) {
      phone.network = route(networks[network]);
      await phone.sync().catch((error) => expect(error.message).toBe('No signal'));
    },
    restart: (phone) => phone.start(),
    setClock: (phone, { hours }) => (phone.skewMs = hours * HOUR_MS),
  };
  for (const [index, next] of history.entries()) {
    tick();
    await actions[next.action](phones[next.phone], next, `edit ${index}`);
  }

  const newcomer = createPhone(senderTo(serverAddress));
  await newcomer.signIn(phones.login);
  for (const phone of [...phones, ...phones, newcomer]) await actions.sync(phone, { network: 'reliable' });
  const agreed = await newcomer.meals();
  for (const phone of phones) {
    expect(await phone.meals()).toEqual(agreed);
    await phone.start();
    expect(await phone.meals()).toEqual(agreed);
    expect(phone.outbox()).toEqual({});
    expect(phone.rejections).toBe(0);
  }
  return meals.map(({ id, edits }) => ({ edits, kept: agreed.find((held) => held.id === id)?.rawText }));
}

test('three phones with clocks hours off agree on the edit that was truly made last', () =>
  fc.assert(
    fc.asyncProperty(
      fc.tuple(skewHours, skewHours, skewHours),
      historyOf(everydaySteps),
      async (skews, history) => {
        // True time moves a second a step, and replies tell that time, so that no delay can blur the order.
        let time = Date.now() - HOUR_MS;
        const route = (network) => async (config, deliver) => ({
          ...(await network(config, deliver)),
          serverTime: new Date(time).toISOString(),
        });
        const phones = await phonesOfOneUser(serverAddress, 3, () => time);
        for (const [index, phone] of phones.entries()) {
          Object.assign(phone, { skewMs: skews[index] * HOUR_MS, network: route(reliable) });
          await phone.sync();
        }
        for (const { edits, kept } of await play(history, phones, { route, tick: () => (time += 1000) }))
          expect(kept).toBe(edits.at(-1)?.label);
      },
    ),
    RUNS,
  ));

test('with clocks that jump between syncs they still agree, and a version that was replaced never returns', () =>
  fc.assert(
    fc.asyncProperty(
      historyOf([...everydaySteps, { weight: 3, arbitrary: step('setClock', { hours: skewHours }) }]),
      async (history) => {
        for (const { edits, kept } of await play(history, await phonesOfOneUser(serverAddress, 3))) {
          if (edits.length === 0) continue;
          const standing = edits.filter(
            ({ label }) => !label || !edits.some(({ replaces }) => replaces === label),
          );
          expect(standing.map(({ label }) => label)).toContain(kept);
        }
      },
    ),
    RUNS,
  ));
