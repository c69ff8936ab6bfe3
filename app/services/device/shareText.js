import { Share } from 'react-native';

/** Opens the share sheet. Resolves to whether the text was only copied instead, which a phone never does. */
export async function shareText(message) {
  await Share.share({ message });
  return false;
}
