import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { limits } from '../../core/limits.js';
import { DAY_MS } from '../durations.js';
import { createMedia, UNUSED_PHOTO_MS } from '../handler/media.js';
import { imageForm, succeed } from '../testing/api-client.js';
import { statusOf, withDatabase } from '../testing/fixtures.js';
import { aFood, deletionOf, labelPhoto } from '../testing/records.js';
import { startTestApp } from '../testing/test-app.js';
import { PHOTOS_PER_USER } from '../validation/limits.js';

const app = await startTestApp();
after(app.close);

const upload = (call, bytes = labelPhoto) => call('POST', '/media/labels', imageForm(bytes));
const uriFrom = async (call) => (await succeed(upload(call))).uri;

test('a stored photo loses its metadata', async () => {
  const { call } = await app.signUp();
  const tagged = await sharp(labelPhoto)
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .toBuffer();
  assert.ok((await sharp(tagged).metadata()).exif);

  const { headers, body } = await call('GET', (await succeed(upload(call, tagged))).uri);
  const { format, exif } = await sharp(body).metadata();
  assert.deepEqual([headers.get('content-type'), format, exif], ['image/jpeg', 'jpeg', undefined]);
});

for (const path of ['/media/labels', '/ai/read-label']) {
  test(`${path} says what is wrong with a bad upload`, async () => {
    const { call } = await app.signUp();
    const cases = [
      [imageForm('not a photo'), 400, /isn't a photo/],
      [imageForm(Buffer.alloc(limits.imageBytes + 1)), 413, /10 MB/],
      [imageForm(Buffer.alloc(3 * limits.imageBytes)), 413, /10 MB/],
      [new FormData(), 400, /field "image"/],
      [{ image: 'text' }, 400, /field "image"/],
    ];
    for (const [form, expected, message] of cases) {
      const { status, body } = await call('POST', path, form);
      assert.equal(status, expected);
      assert.match(body.message, message);
    }
  });
}

test('a photo is dropped a week after the last food stops referring to it', async () => {
  const [{ call }, stranger] = [await app.signUp(), await app.signUp()];
  const [kept, released, neverUsed] = [await uriFrom(call), await uriFrom(call), await uriFrom(call)];
  const foods = [kept, released].map((labelPhotoUri) => aFood({ labelPhotoUri }));
  await succeed(call('PUT', '/sync', { foods }));
  await succeed(stranger.call('PUT', '/sync', { foods: [aFood({ labelPhotoUri: neverUsed })] }));

  async function statusesAfter(ms) {
    await withDatabase(app.settings, (db) => createMedia({ db, clock: () => app.now() + ms }).dropUnused());
    return Promise.all([kept, released, neverUsed].map((uri) => statusOf(call('GET', uri))));
  }
  const week = UNUSED_PHOTO_MS + 1;
  assert.deepEqual(await statusesAfter(DAY_MS), [200, 200, 200]);
  await succeed(call('PUT', '/sync', { foods: [deletionOf(foods[1])] }));
  assert.deepEqual(await statusesAfter(week), [200, 200, 404]);
  assert.deepEqual(await statusesAfter(2 * week), [200, 404, 404]);
});

test('a full account gives up an old unused photo, and then refuses more', async () => {
  const { call, user } = await app.signUp();
  const photos = Array.from({ length: PHOTOS_PER_USER }, (_, index) => ({
    id: randomUUID(),
    userId: user.id,
    jpeg: Buffer.alloc(1),
    unusedSince: index === 0 ? app.now() - DAY_MS : null,
  }));
  await withDatabase(app.settings, (db) => db.insertInto('labelPhotos').values(photos).execute());

  assert.equal(await statusOf(upload(call)), 200);
  const { status, body } = await upload(call);
  assert.deepEqual([status, /at most 1,000 label photos/.test(body.message)], [409, true]);
});
