import { statusLook } from '../../constants/statuses';
import { ListRow } from '../common';

/** Another company of this phone number's, to switch to. */
export default function CompanyRow({ membership, companies }) {
  return (
    <ListRow
      icon="swap-horizontal"
      title={`Switch to ${membership.company_name}`}
      subtitle={statusLook('role', membership.role).label}
      disabled={companies.entering}
      onPress={() => companies.enter(membership.member_id)}
    />
  );
}
