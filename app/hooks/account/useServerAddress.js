import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { readServerAddress, serverAddressSchema } from '../../utils/serverAddress';
import { showToast } from '../../utils/toast';
import useConfirm from '../common/useConfirm';
import useForm from '../common/useForm';
import useRuntime from '../common/useRuntime';
import useSession from '../common/useSession';

/** Moves this phone to another server, typed or scanned, once the user has seen its address and agreed. */
export default function useServerAddress() {
  const { session } = useRuntime();
  const { status, server } = useSession();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [scanning, setScanning] = useState(false);

  const ask = (address) =>
    confirm({
      title: 'Use this server?',
      message: [
        address,
        'Your phone number and records will go to it, so use only an address from your own company.',
        address.startsWith('http:') && 'It is not encrypted.',
        status !== 'signedOut' && address !== server && 'You will be signed out here.',
      ]
        .filter(Boolean)
        .join('\n\n'),
      confirmLabel: server ? 'Switch server' : 'Connect',
    });

  const form = useForm({
    initialValues: { address: '' },
    schema: serverAddressSchema,
    async onSubmit({ address }) {
      if (!(await ask(address))) return;
      await session.changeServer(address);
      showToast({ title: 'Server saved' });
      if (status === 'signedOut' || address === server) navigation.goBack();
    },
  });

  function scanned(text) {
    setScanning(false);
    const address = /^https?:/i.test(text) && readServerAddress(text);
    if (!address) return form.setStatus('That QR code is not a server address. Ask an admin to show theirs.');
    form.setFieldValue('address', address, false);
    return form.submit();
  }

  return { form, scanning, setScanning, scanned };
}
