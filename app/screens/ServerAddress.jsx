import { AppText, Notice, Page, Panel } from '../components/common';
import QrCode from '../components/Server/QrCode';
import ServerChanger from '../components/Server/ServerChanger';
import useSession from '../hooks/common/useSession';
import { isLoopback } from '../utils/serverAddress';

export default function ServerAddress() {
  const { server, isAdmin } = useSession();
  return (
    <Page>
      {Boolean(server) && (
        <Panel
          icon="server-outline"
          tone="accent"
          title={isAdmin ? 'Connect a phone' : 'Current server'}
          subtitle={isAdmin && 'Scan this from the app’s sign-in screen.'}
        >
          {isAdmin && <QrCode text={server} label="QR code of the server address" />}
          <AppText selectable center={isAdmin} variant="strong">
            {server}
          </AppText>
          {isAdmin && isLoopback(server) && (
            <Notice
              tone="warning"
              title="Other phones cannot reach this address"
              message="Open the app at the server’s network address, and show the code from there."
            />
          )}
        </Panel>
      )}
      <ServerChanger title={server ? 'Use another server' : 'Your company’s server'} />
    </Page>
  );
}
