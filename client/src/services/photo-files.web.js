const PREFIX = 'data:image/jpeg;base64,';
const keyOf = (name) => `label-photos/${name}`;

/** In a browser a photo is a data address, kept in the account's IndexedDB storage and erased with it. */
export const photoFiles = {
  needsBase64: true,
  photoOf: ({ base64 }) => PREFIX + base64,
  formPart(photo) {
    const bytes = Uint8Array.from(atob(photo.slice(PREFIX.length)), (letter) => letter.charCodeAt(0));
    return new File([bytes], 'label.jpg', { type: 'image/jpeg' });
  },
  keep: ({ storage }, name, photo) => storage.write([[keyOf(name), photo]]),
  find: async ({ storage }, name) => (await storage.read([keyOf(name)]))[0],
  remove: ({ storage }, name) => storage.remove([keyOf(name)]),
  erase: async () => {},
};
