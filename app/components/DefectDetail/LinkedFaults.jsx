import { useNavigation } from '@react-navigation/native';

import { useWhen } from '../../hooks/common/useCompanyTime';
import { excerpt } from '../../utils/excerpt';
import { defectMarks } from '../../utils/recordMarks';
import { Panel } from '../common';
import RecordRow from '../RecordLists/RecordRow';

/** The faults that this one is a duplicate of, came after, or was found again as. */
export default function LinkedFaults({ linked: { duplicate_of, earlier, later } }) {
  const navigation = useNavigation();
  const when = useWhen();
  const links = [
    ['Duplicate of', duplicate_of],
    ['Reported before', earlier],
    ...later.map((fault) => ['Reported since', fault]),
  ].filter(([, fault]) => fault);
  if (links.length === 0) return null;
  return (
    <Panel rows icon="link" tone="accent" title="Linked faults">
      {links.map(([relation, fault]) => (
        <RecordRow
          key={relation + fault.id}
          noun={relation}
          title={`${relation}: ${excerpt(fault.description)}`}
          details={[when(fault.created_at)]}
          marks={defectMarks(fault)}
          onPress={() => navigation.push('DefectDetail', { id: fault.id })}
        />
      ))}
    </Panel>
  );
}
