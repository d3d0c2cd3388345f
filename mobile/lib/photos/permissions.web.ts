import type { PhotoSource } from './types';

/** A browser has a setting for the camera, and none for choosing files. */
export async function isDenied(source: PhotoSource): Promise<boolean> {
  return (
    source === 'camera' &&
    (await navigator.permissions.query({ name: 'camera' })).state === 'denied'
  );
}

/** The browser's own chooser does the asking. */
export async function askFor(): Promise<boolean> {
  return true;
}
