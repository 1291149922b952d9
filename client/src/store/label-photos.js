import { randomUUID } from 'expo-crypto';
import { readLabelReplySchema } from '../../../core/ai-items.js';
import { photoFiles } from '../services/photo-files';
import { notifyFailure } from './feedback';
import { useSyncStatus } from './sync-schedule';

// A photo is the address of a JPEG on this device. A confirmed one is kept as a file until the server has it.

const WAITING = 'label-photos-waiting';
const PHOTO_TIMEOUT_MS = 60_000;
const STORED_PHOTO = /^\/media\/labels\/[\w-]+$/;

function postPhoto({ request }, url, photo, signal) {
  const data = new FormData();
  data.append('image', photoFiles.formPart(photo));
  // Without this header, axios on a phone labels the form as URL-encoded.
  const headers = { 'Content-Type': 'multipart/form-data' };
  return request({ method: 'POST', url, data, headers, signal, timeout: PHOTO_TIMEOUT_MS });
}

/** The printed columns of a label, best first, or none. The server keeps nothing of the photo. */
export async function readLabel(account, photo, signal) {
  const reply = readLabelReplySchema.safeParse(await postPhoto(account, '/ai/read-label', photo, signal));
  return reply.data?.items[0]?.columns ?? [];
}

/** `[{foodId, file}]` */
const readWaiting = async ({ storage }) => (await storage.read([WAITING]))[0] ?? [];

const changeWaiting = (account, isGone, added = []) =>
  account.storage.exclusively(WAITING, async () => {
    const waiting = await readWaiting(account);
    const gone = waiting.filter(isGone);
    if (gone.length + added.length === 0) return;
    await account.storage.write([[WAITING, [...waiting.filter((each) => !isGone(each)), ...added]]]);
    for (const { file } of gone) await photoFiles.remove(account, file);
  });

const isFinalRefusal = ({ kind, status }) => kind === 'refused' && ![401, 408, 429].includes(status);

async function upload(account, { foodId, file }) {
  try {
    const photo = await photoFiles.find(account, file);
    const stored = photo && (await postPhoto(account, '/media/labels', photo));
    const isStillWanted = (await readWaiting(account)).some((each) => each.file === file);
    const attach = (food) => food && { ...food, labelPhotoUri: stored.uri };
    if (stored && isStillWanted) await account.replica.update('foods', foodId, attach, { yielding: true });
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
    notifyFailure(error);
  }
  await changeWaiting(account, (each) => each.file === file);
}

/** Whatever fails here stays waiting for the next sync. */
const uploadWaiting = (account) =>
  account.storage
    .exclusively('label-photo-upload', async () => {
      for (const waiting of await readWaiting(account)) {
        if (account.replica.find('foods', waiting.foodId)) await upload(account, waiting);
      }
    })
    .catch(() => {});

/** Gives a saved food a confirmed photo, or with null takes its waiting photo away. */
export async function replacePhoto(account, foodId, photo) {
  const added = photo ? [{ foodId, file: `${randomUUID()}.jpg` }] : [];
  if (photo) await photoFiles.keep(account, added[0].file, photo);
  await changeWaiting(account, (each) => each.foodId === foodId, added);
  uploadWaiting(account);
}

/** A saved food's photo, from this device or else from the server. Null if it has none. */
export async function loadPhoto(account, foodId) {
  const waiting = (await readWaiting(account)).find((each) => each.foodId === foodId);
  const local = waiting && (await photoFiles.find(account, waiting.file));
  const url = account.replica.find('foods', foodId)?.labelPhotoUri;
  if (local || !STORED_PHOTO.test(url)) return local ?? null;
  const blob = await account.request({ url, responseType: 'blob', timeout: PHOTO_TIMEOUT_MS });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Uploads waiting photos after each sync. One whose food was deleted waits until the next launch, for Undo. */
export function keepUploadingPhotos(account) {
  changeWaiting(account, ({ foodId }) => !account.replica.find('foods', foodId)).catch(notifyFailure);
  return useSyncStatus.subscribe(
    ({ syncedAt }, before) => syncedAt && syncedAt !== before.syncedAt && uploadWaiting(account),
  );
}

export const eraseLabelPhotos = (account) => photoFiles.erase(account);
