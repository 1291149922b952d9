import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import { createLocks } from './locks';

const TAB_OPENED = 'tab-opened';

const database = createStore('nutrition-diary', 'values');
const otherTabs = new BroadcastChannel('nutrition-diary');
const announce = (topic) => otherTabs.postMessage(topic);

function onAnnounced(topic, listener) {
  const hear = ({ data }) => data === topic && listener();
  otherTabs.addEventListener('message', hear);
  return () => otherTabs.removeEventListener('message', hear);
}

// Over plain HTTP there are no Web Locks to keep tabs apart, so the newest tab has the store to itself.
let isReplaced = false;
if (!navigator.locks) {
  onAnnounced(TAB_OPENED, () => (isReplaced = true));
  announce(TAB_OPENED);
  announce('session');
}

function ownDatabase() {
  if (isReplaced)
    throw new Error(
      'It is open in a newer tab, and without HTTPS only one tab can use it. Reload to use it here.',
    );
  return database;
}

export const deviceStore = {
  keys: async () => keys(ownDatabase()),
  read: async (names) => (await getMany(names, ownDatabase())).map((json) => JSON.parse(json ?? 'null')),
  write: async (entries) =>
    setMany(
      entries.map(([key, value]) => [key, JSON.stringify(value)]),
      ownDatabase(),
    ),
  remove: async (names) => delMany(names, ownDatabase()),
  exclusively: navigator.locks ? (name, work) => navigator.locks.request(name, work) : createLocks(),
  announce,
  onAnnounced,
};
