// Split by the first character of the meal's id, so that no value nears Android's 2 MB limit.
const pageOf = (mealId) => `health/${mealId[0].toLowerCase()}`;
const pageNames = [...'0123456789abcdef'].map(pageOf);

/**
 * What this device has put in the health store, by meal id: `{entry, version}`.
 * `version` is the meal's `updatedAt`, or null while the samples may be only partly there.
 */
export async function openJournal(storage) {
  const stored = await storage.read(pageNames);
  const pages = new Map(pageNames.map((name, index) => [name, stored[index] ?? {}]));

  /** Without a `line`, forgets the meal. */
  async function set(mealId, line) {
    const page = { ...pages.get(pageOf(mealId)), [mealId]: line };
    if (!line) delete page[mealId];
    await storage.write([[pageOf(mealId), page]]);
    pages.set(pageOf(mealId), page);
  }

  return {
    set,
    get: (mealId) => pages.get(pageOf(mealId))[mealId],
    mealIds: () => [...pages.values()].flatMap(Object.keys),
  };
}
