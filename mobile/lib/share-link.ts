import { Share } from 'react-native';

/** Resolves to true when the link went to the clipboard, which the user must then be told. */
export async function shareLink(url: string): Promise<boolean> {
  await Share.share({ message: url });
  return false;
}
