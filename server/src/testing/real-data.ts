import path from 'node:path';
import { describe } from 'vitest';

const root = process.env.VILLA_REAL_DATA;

/** A path in the folder of real public files, such as `records/history`. */
export function realFile(relativePath: string): string {
  return path.resolve(root ?? '', relativePath);
}

/** The repository holds no public files, so these tests run only where VILLA_REAL_DATA names them. */
export function describeRealData(title: string, tests: () => void): void {
  if (root) describe(title, tests);
  else describe.skip(`${title} (skipped: VILLA_REAL_DATA is not set)`, tests);
}
