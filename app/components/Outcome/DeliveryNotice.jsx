import { WORDS } from '@prestart/domain';
import { useNavigation } from '@react-navigation/native';

import { Button, Notice } from '../common';

/** Where a pre-start is, when that isn't yet the office. */
export default function DeliveryNotice({ prestart: { sync, shift, starting, fault_count } }) {
  const navigation = useNavigation();
  if (sync === 'unsaved') {
    return (
      <Notice
        tone="error"
        title="This check is not saved"
        message="Your phone's storage failed or is full. Keep the app open, and free up some space or find signal."
      />
    );
  }
  if (sync === 'attention') {
    return (
      <Notice tone="error" title={WORDS.needsAttention} message="This check is on your phone but could not be sent.">
        <Button kind="outline" label="See why" onPress={() => navigation.navigate('Outbox')} />
      </Notice>
    );
  }
  if (shift?.started_offline && shift.sync !== 'sent') {
    return (
      <Notice
        icon="phone-portrait-outline"
        title="Started on this phone"
        message="Your check and hours are saved here, and send when the app is open with signal."
      />
    );
  }
  // Each fault says for itself that the office lacks it.
  if (sync === 'sent' || starting || fault_count > 0) return null;
  return (
    <Notice
      icon="cloud-upload-outline"
      title="Check saved on this phone"
      message="It sends when the app is open with signal."
    />
  );
}
