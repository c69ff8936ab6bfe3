import { useState } from 'react';

import DeleteCompanySheet from './DeleteCompanySheet';
import { useAccountDeletion, useSignOut, useSignOutElsewhere } from '../../hooks/account/useAccount';
import useSession from '../../hooks/common/useSession';
import useUnsentWork from '../../hooks/outbox/useUnsentWork';
import { counted } from '../../utils/counted';
import { ListRow, Panel } from '../common';

const DANGER = { tone: 'error', titleColor: 'error', chevron: false };

/** The ways out. It also serves someone in no company, and a deactivated member, whose token can only sign out. */
export default function AccountPanel() {
  const { status, member, company } = useSession();
  const { pendingCount } = useUnsentWork();
  const signOut = useSignOut();
  const signOutElsewhere = useSignOutElsewhere();
  const deleteAccount = useAccountDeletion();
  const [deleting, setDeleting] = useState(false);
  return (
    <>
      <Panel rows>
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          subtitle={pendingCount > 0 && `${counted(pendingCount, 'item')} not sent`}
          chevron={false}
          onPress={signOut}
        />
        {status === 'member' && (
          <ListRow
            icon="phone-portrait-outline"
            title="Sign out other devices"
            subtitle="If a phone is lost"
            chevron={false}
            onPress={signOutElsewhere}
          />
        )}
        {status !== 'noAccess' && (
          <ListRow {...DANGER} icon="person-remove-outline" title="Delete account" onPress={deleteAccount} />
        )}
        {status === 'member' && member.role === 'owner' && (
          <ListRow {...DANGER} icon="trash-outline" title="Delete company" onPress={() => setDeleting(true)} />
        )}
      </Panel>
      {deleting && <DeleteCompanySheet company={company} onClose={() => setDeleting(false)} />}
    </>
  );
}
