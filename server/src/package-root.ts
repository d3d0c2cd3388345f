import { fileURLToPath } from 'node:url';

// This file lies two folders deep both as source (server/src) and in the build (dist/server).
export const PACKAGE_ROOT = fileURLToPath(new URL('../..', import.meta.url));
