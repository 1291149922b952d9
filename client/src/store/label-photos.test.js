import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { openAccountStorage } from '../services/account-storage';
import { deviceStore } from '../services/device-store';
import { RequestError } from '../services/http';
import { eraseLabelPhotos, keepUploadingPhotos, loadPhoto, replacePhoto } from './label-photos';
import { openReplica } from './replica/replica';
import { useSyncStatus } from './sync-schedule';

const PIXELS = 'the pixels of a label';

async function confirmPhotoOffline() {
  const user = { id: randomUUID() };
  const storage = await openAccountStorage(deviceStore, user.id);
  const request = jest.fn().mockRejectedValue(new RequestError('unreachable', 'Offline'));
  const account = { user, storage, request, replica: await openReplica(storage) };
  const foodId = randomUUID();
  await account.replica.put('foods', { id: foodId, name: 'Cereal', servingQty: 30, servingUnit: 'g' });
  const picked = new File(Paths.cache, `${foodId}.jpg`);
  picked.write(PIXELS);
  await replacePhoto(account, foodId, picked.uri);
  await waitFor(() => expect(request).toHaveBeenCalled());
  picked.delete();
  return { account, foodId, kept: new File(await loadPhoto(account, foodId)) };
}

test('a photo confirmed offline waits as a file, and goes once a later sync has uploaded it', async () => {
  const { account, foodId, kept } = await confirmPhotoOffline();
  expect(await kept.text()).toBe(PIXELS);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(PIXELS);

  const stop = keepUploadingPhotos(account);
  account.request.mockResolvedValue({ uri: '/media/labels/1' });
  useSyncStatus.setState({ syncedAt: 1 });
  await waitFor(() => expect(kept.exists).toBe(false));
  stop();
  expect(account.replica.find('foods', foodId).labelPhotoUri).toBe('/media/labels/1');
});

test('erasing an account removes its waiting photos', async () => {
  const { account, kept } = await confirmPhotoOffline();
  await eraseLabelPhotos(account);
  expect(kept.exists).toBe(false);
});

test('the sign-in token is never sent to an address that a record names', async () => {
  const { account, foodId } = await confirmPhotoOffline();
  await replacePhoto(account, foodId, null);
  await account.replica.update('foods', foodId, (food) => ({
    ...food,
    labelPhotoUri: 'https://example.test/media/labels/1',
  }));
  account.request.mockClear();
  expect(await loadPhoto(account, foodId)).toBeNull();
  expect(account.request).not.toHaveBeenCalled();
});
