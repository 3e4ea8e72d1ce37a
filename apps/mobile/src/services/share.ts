import { Share } from 'react-native';

/** Opens the phone's share sheet. The browser copies instead, which the caller then says. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: text });
  return 'shared';
}
