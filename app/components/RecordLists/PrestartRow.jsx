import { useNavigation } from '@react-navigation/native';

import RecordRow from './RecordRow';
import { useWhen } from '../../hooks/common/useCompanyTime';
import useSession from '../../hooks/common/useSession';
import { counted } from '../../utils/counted';
import { prestartMarks } from '../../utils/recordMarks';

const asRecord = (draft) => ({
  status: 'draft',
  registration: draft.title,
  submitted_at: draft.started_at,
});

/**
 * A pre-start from the API or this phone, which opens its record; or a `draft`, with an `onPress` of its own.
 * `hideDriver` is for a driver's own lists, and `timeOnly` for a row under its day's heading.
 */
export default function PrestartRow({ draft, prestart = asRecord(draft), hideDriver, timeOnly, onPress }) {
  const navigation = useNavigation();
  const when = useWhen(timeOnly);
  const marks = prestartMarks(prestart, useSession().isAdmin);
  return (
    <RecordRow
      noun="Pre-start"
      icon="clipboard-outline"
      tone={marks[0].tone}
      title={hideDriver || draft ? `Pre-start · ${prestart.registration}` : prestart.registration}
      details={[
        !hideDriver && prestart.driver_name,
        when(prestart.submitted_at),
        prestart.fault_count > 0 && counted(prestart.fault_count, 'fault'),
      ]}
      marks={marks}
      onPress={onPress ?? (() => navigation.navigate('RecordDetail', { prestartId: prestart.id }))}
    />
  );
}
