import { ready } from './ready.mjs';

const servesApp = ['serve', 'demo'].includes(process.argv[2]);
ready('server', ...(servesApp ? ['web'] : []));
await import('../dist/server/main.js');
