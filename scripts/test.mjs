import { ready } from './ready.mjs';
import { EXPO_ENV, run } from './shell.mjs';

const { CI, TEST_POSTGRES_URL } = process.env;

ready('server', 'web');
run('npm run lint');
run('npm run typecheck');
run('cd mobile && npx jest');
// The phone bundles catch imports that only the web accepts.
run(
  'cd mobile && npx expo export --platform ios --platform android --no-bytecode --output-dir dist/native',
  { env: EXPO_ENV },
);

if (TEST_POSTGRES_URL) {
  console.log('The server’s tests on PostgreSQL:');
  run('npx vitest run --project unit server/', {
    env: { TEST_DATABASE_URL: TEST_POSTGRES_URL },
  });
} else if (CI) {
  throw new Error('CI must set TEST_POSTGRES_URL.');
} else {
  console.log('Skipped the tests on PostgreSQL: TEST_POSTGRES_URL is not set.');
}
run('npx vitest run');
