import { Button, NothingHere, Notice, Page, Panel } from '../components/common';
import UnsentCriticals from '../components/Outbox/UnsentCriticals';
import CodeStep from '../components/SignIn/CodeStep';
import Masthead from '../components/SignIn/Masthead';
import PhoneStep from '../components/SignIn/PhoneStep';
import { InstallNotice } from '../components/WebApp';
import useSignIn from '../hooks/account/useSignIn';
import useSession from '../hooks/common/useSession';

function Steps({ server, onServer }) {
  const signIn = useSignIn();
  if (signIn.sentTo) return <CodeStep {...signIn} />;
  return (
    <>
      <PhoneStep form={signIn.phoneForm} lockedFor={signIn.lockedFor} />
      <Button
        small
        kind="plain"
        tone="neutral"
        icon="server-outline"
        label={server.replace(/^https:\/\//, '')}
        aria-label={`Server: ${server}`}
        onPress={onServer}
      />
    </>
  );
}

export default function SignIn({ navigation }) {
  const { server, notice } = useSession();
  const openServer = () => navigation.navigate('ServerAddress');
  return (
    <Page centered>
      <Masthead />
      {Boolean(notice) && <Notice tone="warning" title={notice} />}
      <UnsentCriticals />
      {server ? (
        <Steps key={server} server={server} onServer={openServer} />
      ) : (
        <Panel rows>
          <NothingHere
            icon="qr-code-outline"
            title="Connect to your company"
            message="Scan the QR code that an admin shows you, or type your company’s server address."
            action={{ label: 'Set server address', kind: 'filled', small: false, onPress: openServer }}
          />
        </Panel>
      )}
      <InstallNotice />
    </Page>
  );
}
