// Gets what the tests need, then runs every check. Name steps to run only those: npm test -- lint node
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { announce, root, run } from './run.js';
import { ensureChromium, ensureFonts, ensurePostgres } from './system-packages.js';
import { ensureBuilt, ensureInstalled } from './up-to-date.js';

const client = join(root, 'client');

const testsIn = (...folders) =>
  folders
    .flatMap((folder) =>
      readdirSync(join(root, folder), { recursive: true }).map((file) => join(folder, file)),
    )
    .filter((file) => file.endsWith('.test.js'))
    .join(' ');

const steps = {
  lint: () => run('npm run --silent lint'),
  node() {
    ensureFonts();
    run(`node --test --test-reporter=spec ${testsIn('core', 'ai', 'backend')}`);
  },
  async postgres() {
    ensurePostgres();
    const { startPostgres } = await import('../backend/testing/postgres.js');
    const postgres = await startPostgres();
    try {
      run(`node --test --test-reporter=spec ${testsIn('backend')}`, {
        env: { TEST_DATABASE_URL: postgres.url },
      });
    } finally {
      await postgres.stop();
    }
  },
  phone: () => run('npx jest', { cwd: client }),
  browser() {
    ensureChromium();
    ensureBuilt();
    run('npx playwright test');
  },
  bundles() {
    const folder = mkdtempSync(join(tmpdir(), 'nutrition-diary-'));
    // Hermes' compiler ships for x64 only.
    const bytecode = process.arch === 'x64' ? '' : '--no-bytecode';
    run(`npx expo export --platform ios --platform android ${bytecode} --output-dir "${folder}"`, {
      cwd: client,
    });
    rmSync(folder, { recursive: true });
  },
  package: () => run('node --test --test-reporter=spec scripts/package.test.js'),
};

const asked = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(steps);
const unknown = asked.find((name) => !Object.hasOwn(steps, name));
if (unknown) throw new Error(`No step named ${unknown}. The steps are ${Object.keys(steps).join(', ')}.`);

ensureInstalled();
for (const [index, name] of asked.entries()) {
  announce(`${index + 1}/${asked.length} ${name}`);
  await steps[name]();
}
announce('Every step passed');
