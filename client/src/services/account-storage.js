const OPEN = 'open';
const SAVE_FAILED = "Couldn't save on this device. Free some storage space and try again.";

/** One account's corner of a device store, so that two accounts on a phone never meet. */
export async function openAccountStorage(device, userId) {
  const prefix = `account/${userId}/`;
  const keyOf = (name) => prefix + name;
  const read = (names) => device.read(names.map(keyOf));
  const isOpen = async () => (await read([OPEN]))[0] !== null;
  const withDisk = (work) => device.exclusively(keyOf('disk'), work);

  const save = (entries) =>
    device.write(entries.map(([name, value]) => [keyOf(name), value])).catch((cause) => {
      throw new Error(SAVE_FAILED, { cause });
    });

  if (!(await isOpen())) await save([[OPEN, true]]);

  return {
    read,
    /** Refused, in every tab, once the account has been erased. */
    write: (entries) =>
      withDisk(async () => {
        if (!(await isOpen())) throw new Error('This account has been deleted.');
        await save(entries);
      }),
    remove: (names) => device.remove(names.map(keyOf)),
    erase: () =>
      withDisk(async () => device.remove((await device.keys()).filter((key) => key.startsWith(prefix)))),
    exclusively: (name, work) => device.exclusively(keyOf(name), work),
    announce: (topic) => device.announce(keyOf(topic)),
    onAnnounced: (topic, listener) => device.onAnnounced(keyOf(topic), listener),
  };
}
