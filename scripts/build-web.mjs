import {
  cpSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { EXPO_ENV, run } from './shell.mjs';

const EXPORTED = 'mobile/dist/web';
const OUTPUT = 'dist/web';

run('cd mobile && npx expo export --platform web --output-dir dist/web', {
  env: EXPO_ENV,
});
rmSync(OUTPUT, { recursive: true, force: true });
cpSync(EXPORTED, OUTPUT, { recursive: true });

for (const name of readdirSync(OUTPUT, { recursive: true }).filter((file) =>
  /\.(js|css|ttf)$/.test(file),
)) {
  const file = path.join(OUTPUT, name);
  writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
}
