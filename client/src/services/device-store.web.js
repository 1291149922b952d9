import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

const database = createStore('nutrition-diary', 'values');
const otherTabs = new BroadcastChannel('nutrition-diary');

export const deviceStore = {
  keys: () => keys(database),
  read: async (names) => (await getMany(names, database)).map((json) => JSON.parse(json ?? 'null')),
  write: (entries) =>
    setMany(
      entries.map(([key, value]) => [key, JSON.stringify(value)]),
      database,
    ),
  remove: (names) => delMany(names, database),
  exclusively: (name, work) => navigator.locks.request(name, work),
  announce: (topic) => otherTabs.postMessage(topic),
  onAnnounced(topic, listener) {
    const hear = ({ data }) => data === topic && listener();
    otherTabs.addEventListener('message', hear);
    return () => otherTabs.removeEventListener('message', hear);
  },
};
