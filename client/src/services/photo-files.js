import { Directory, File, Paths } from 'expo-file-system';

const folderOf = ({ user }) => new Directory(Paths.document, 'label-photos', user.id);

function deleteIfThere(entry) {
  if (entry.exists) entry.delete();
}

/** An account's photos, as files: AsyncStorage is too small for them. */
export const photoFiles = {
  photoOf: ({ uri }) => uri,
  formPart: (uri) => ({ uri, name: 'label.jpg', type: 'image/jpeg' }),
  async keep(account, name, photo) {
    const folder = folderOf(account);
    folder.create({ intermediates: true, idempotent: true });
    await new File(photo).copy(new File(folder, name));
  },
  async find(account, name) {
    const file = new File(folderOf(account), name);
    return file.exists ? file.uri : null;
  },
  remove: async (account, name) => deleteIfThere(new File(folderOf(account), name)),
  erase: async (account) => deleteIfThere(folderOf(account)),
};
