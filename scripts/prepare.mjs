// npm runs this after an install and before a pack, which is how a git URL gets its build.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { markDone, ready } from './ready.mjs';
import { ROOT } from './shell.mjs';

if (!process.env.VILLA_PREPARING) {
  const hasJustInstalled = ['ci', 'install'].includes(process.env.npm_command);
  if (hasJustInstalled && existsSync(path.join(ROOT, 'node_modules/esbuild')))
    markDone('packages');
  ready('server', 'web');
}
