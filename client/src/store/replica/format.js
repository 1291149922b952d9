/**
 * Each step upgrades one account's storage by a version, and must be safe to run twice.
 * The stored format's version is one more than the number of steps.
 */
export const upgradeSteps = [];

export const emptyManifest = (steps = upgradeSteps) => ({
  version: steps.length + 1,
  revisions: {},
  cursor: null,
  caughtUp: false,
  clockOffsetMs: 0,
});

export async function upgradeStorage(storage, steps = upgradeSteps) {
  const readManifest = async () => (await storage.read(['manifest']))[0];
  const stored = (await readManifest())?.version ?? steps.length + 1;
  if (stored > steps.length + 1)
    throw new Error('This diary was saved by a newer version of the app. Update the app to open it.');
  for (let version = stored; version <= steps.length; version++) {
    await steps[version - 1](storage);
    await storage.write([['manifest', { ...(await readManifest()), version: version + 1 }]]);
  }
}
