/** One account's corner of a device store, so that two accounts on a phone never meet. */
export function createAccountStorage(device, userId) {
  const prefix = `account/${userId}/`;
  const keyOf = (name) => prefix + name;
  return {
    read: (names) => device.read(names.map(keyOf)),
    write: (entries) =>
      device.write(entries.map(([name, value]) => [keyOf(name), value])).catch((cause) => {
        throw new Error("Couldn't save on this device. Free some storage space and try again.", { cause });
      }),
    remove: (names) => device.remove(names.map(keyOf)),
    erase: async () => device.remove((await device.keys()).filter((key) => key.startsWith(prefix))),
    exclusively: (name, work) => device.exclusively(keyOf(name), work),
    announce: (topic) => device.announce(keyOf(topic)),
    onAnnounced: (topic, listener) => device.onAnnounced(keyOf(topic), listener),
  };
}
