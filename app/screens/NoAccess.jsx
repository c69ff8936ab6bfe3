import { WORDS } from '@prestart/domain';

import { AppText, NothingHere, Page, Panel } from '../components/common';
import UnsentCriticals from '../components/Outbox/UnsentCriticals';
import AccountPanel from '../components/Settings/AccountPanel';
import useNoAccess from '../hooks/account/useNoAccess';

export default function NoAccess() {
  const { companyName, checkAgain, checking } = useNoAccess();
  return (
    <Page centered>
      <UnsentCriticals />
      <Panel rows>
        <NothingHere
          icon="lock-closed-outline"
          tone="warning"
          title={WORDS.noAccess}
          message={`${companyName} has deactivated your account, which ends any shift. If that is a mistake, ask one of its admins.`}
          action={{ label: 'Check again', icon: 'refresh', busy: checking, onPress: checkAgain }}
        />
      </Panel>
      <AccountPanel />
      <AppText center variant="small" color="muted">
        To use another company or delete your account, sign out and sign in again.
      </AppText>
    </Page>
  );
}
