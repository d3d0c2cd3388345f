import * as ImagePicker from 'expo-image-picker';
import type { PhotoSource } from './types';

/** Never asks. */
export async function isDenied(source: PhotoSource): Promise<boolean> {
  const { status } = await (source === 'camera'
    ? ImagePicker.getCameraPermissionsAsync()
    : ImagePicker.getMediaLibraryPermissionsAsync());
  return status === 'denied';
}

export async function askFor(source: PhotoSource): Promise<boolean> {
  const { granted } = await (source === 'camera'
    ? ImagePicker.requestCameraPermissionsAsync()
    : ImagePicker.requestMediaLibraryPermissionsAsync());
  return granted;
}
