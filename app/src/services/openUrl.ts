import { Linking } from 'react-native';

/** Rejects when no app takes the URL. */
export async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}
