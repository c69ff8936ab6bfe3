import { WORDS } from '@prestart/domain';

import { NothingHere, Page, Panel } from '../components/common';
import CompanyRow from '../components/Company/CompanyRow';
import AccountPanel from '../components/Settings/AccountPanel';
import useNoAccess from '../hooks/useNoAccess';

export default function NoAccess() {
  const { companyName, companies, checkAgain, checking } = useNoAccess();
  return (
    <Page centered>
      <Panel rows>
        <NothingHere
          icon="lock-closed-outline"
          tone="warning"
          title={WORDS.noAccess}
          message={`${companyName} has deactivated your account. If that is a mistake, ask one of its admins.`}
          action={{ label: 'Check again', icon: 'refresh', busy: checking, onPress: checkAgain }}
        />
        {companies.others.map((membership) => (
          <CompanyRow key={membership.member_id} membership={membership} companies={companies} />
        ))}
      </Panel>
      <AccountPanel />
    </Page>
  );
}
