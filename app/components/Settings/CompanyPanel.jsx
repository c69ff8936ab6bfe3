import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import CompanySheet from './CompanySheet';
import { useOtherCompanies } from '../../hooks/account/useJoinOrCreate';
import useSession from '../../hooks/common/useSession';
import { counted } from '../../utils/counted';
import { ListRow, Panel, Pill } from '../common';
import CompanyRow from '../Company/CompanyRow';

export default function CompanyPanel() {
  const navigation = useNavigation();
  const { company, member, invites, server } = useSession();
  const companies = useOtherCompanies();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Panel rows>
        <ListRow
          icon="business-outline"
          tone="accent"
          title={company.name}
          subtitle={company.timezone.replace(/_/g, ' ')}
          onPress={member.role === 'owner' ? () => setEditing(true) : undefined}
        />
        {companies.others.map((membership) => (
          <CompanyRow key={membership.member_id} membership={membership} companies={companies} />
        ))}
        <ListRow icon="add" title="Join or create another" onPress={() => navigation.navigate('JoinOrCreate')}>
          {invites.length > 0 && <Pill tone="accent" icon="mail" label={counted(invites.length, 'invite')} />}
        </ListRow>
        <ListRow
          icon="server-outline"
          title="Server"
          subtitle={server}
          onPress={() => navigation.navigate('ServerAddress')}
        />
      </Panel>
      {editing && <CompanySheet company={company} onClose={() => setEditing(false)} />}
    </>
  );
}
