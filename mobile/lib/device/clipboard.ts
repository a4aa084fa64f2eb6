import { setStringAsync } from 'expo-clipboard';

export interface Clipboard {
  copyText(text: string): Promise<unknown>;
}

export const nativeClipboard: Clipboard = { copyText: (text) => setStringAsync(text) };
