import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { CHAT_HISTORY_LENGTH, chatReplySchema, LONGEST_HISTORY_TEXT } from '../../../core/chat.js';
import { readClock } from './clock';
import { useConnectivity } from './connectivity';
import { subscriptionOf } from './entitlement';
import { notifyFailure } from './feedback';
import { perAccount } from './per-account';
import { syncNow } from './sync-schedule';

const STORAGE_KEY = 'chat';
const MESSAGES_KEPT = 100;
const ANSWER_TIMEOUT_MS = 30_000;
const UNREADABLE = "The answer couldn't be read.";

const newMessage = (content) => ({ id: randomUUID(), createdAt: new Date().toISOString(), ...content });

const historyOf = (messages) =>
  messages
    .filter(({ status }) => status === 'sent')
    .slice(-CHAT_HISTORY_LENGTH)
    .map(({ role, text, state }) => ({ role, text: text.slice(0, LONGEST_HISTORY_TEXT), state }));

async function fetchAnswer(account, message, earlier) {
  if (!useConnectivity.getState().online) throw new Error('There was no connection.');
  // The agent reads the server's copy of the diary.
  await syncNow(account);
  const { today, time } = readClock();
  const context = {
    now: `${today}T${time}`,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    history: historyOf(earlier),
    unsyncedChanges: Object.keys(account.replica.store.getState().outbox).length,
  };
  const config = { method: 'POST', url: '/ai/chat', data: { message, context }, timeout: ANSWER_TIMEOUT_MS };
  const { data: reply } = chatReplySchema.safeParse(await account.request(config));
  if (!reply) throw new Error(UNREADABLE);
  const { markdown, ...rest } = reply;
  return newMessage({ role: 'agent', status: 'sent', text: markdown, ...rest });
}

/**
 * The conversation, which stays on the device. `messages` is null until read. A message that is still
 * "sending" but is not `awaitedId` was cut off by the app closing. `typed` outlives the input field.
 */
export const chatOf = perAccount((account) => {
  const { storage } = account;
  const store = createStore(() => ({ messages: null, awaitedId: null, typed: '' }));
  const read = async () => (await storage.read([STORAGE_KEY]))[0] ?? [];
  const load = () =>
    storage
      .exclusively(STORAGE_KEY, async () => store.setState({ messages: await read() }))
      .catch((error) => {
        store.setState(({ messages }) => ({ messages: messages ?? [] }));
        notifyFailure(error);
      });

  // Starts from the stored copy, which another browser tab may have changed.
  const change = (update) =>
    storage.exclusively(STORAGE_KEY, async () => {
      const messages = update(await read()).slice(-MESSAGES_KEPT);
      await storage.write([[STORAGE_KEY, messages]]);
      store.setState({ messages });
      storage.announce(STORAGE_KEY);
    });

  const replace = ({ id }, ...next) =>
    change((messages) => messages.flatMap((old) => (old.id === id ? next : old)));

  async function answer(question) {
    try {
      const reply = await fetchAnswer(account, question.text, store.getState().messages);
      await replace(question, { ...question, status: 'sent' }, reply);
    } catch (error) {
      if (error.status === 402) subscriptionOf(account).refresh();
      await replace(question, { ...question, status: 'failed', problem: error.message });
    }
  }

  /** Puts `text` at the end of the thread, in place of the `failed` message if given. `onKept` follows its save. */
  async function ask(text, { failed, onKept } = {}) {
    if (store.getState().awaitedId) return;
    const question = newMessage({ role: 'user', status: 'sending', text });
    store.setState({ awaitedId: question.id });
    try {
      await change((messages) => [...messages.filter(({ id }) => id !== failed?.id), question]);
      onKept?.();
      await answer(question);
    } catch (error) {
      notifyFailure(error);
    }
    store.setState({ awaitedId: null });
  }

  return {
    store,
    ask,
    retry: (failed) => ask(failed.text, { failed }),
    type: (typed) => store.setState({ typed }),
    clear: () => change(() => []).catch(notifyFailure),
    follow() {
      load();
      return storage.onAnnounced(STORAGE_KEY, load);
    },
  };
});
