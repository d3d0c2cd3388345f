import * as Clipboard from 'expo-clipboard';

export function shareLink(url: string): Promise<boolean> {
  return Clipboard.setStringAsync(url);
}
