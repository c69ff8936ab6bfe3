import useServerAddress from '../../hooks/account/useServerAddress';
import { Button, FormFailure, Panel, TextField } from '../common';
import QrScanner from './QrScanner';

/** Points this phone at a server, by QR code or by typing. */
export default function ServerChanger({ title }) {
  const { form, scanning, setScanning, scanned } = useServerAddress();
  return (
    <Panel icon="swap-horizontal" title={title} subtitle="An admin of your company has its code and address.">
      <Button kind="outline" icon="qr-code-outline" label="Scan QR code" onPress={() => setScanning(true)} />
      <TextField
        form={form}
        name="address"
        label="Server address"
        placeholder="fleet.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <FormFailure form={form} />
      <Button label="Use this server" busy={form.isSubmitting} onPress={form.submit} />
      {scanning && <QrScanner onScan={scanned} onClose={() => setScanning(false)} />}
    </Panel>
  );
}
