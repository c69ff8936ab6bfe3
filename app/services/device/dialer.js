import { Linking } from 'react-native';

/** Opens the phone's dialler on an E.164 number. A tablet has none, so the error gives the number. */
export async function dial(phone) {
  try {
    await Linking.openURL(`tel:${phone}`);
  } catch (cause) {
    throw new Error(`This device can't make calls. Ring ${phone} from a phone.`, { cause });
  }
}
