import { combinationName, everyTrailerOf } from '@prestart/domain';
import { useNavigation } from '@react-navigation/native';

import RecordRow from './RecordRow';
import { useWhen } from '../../hooks/common/useCompanyTime';
import useSession from '../../hooks/common/useSession';
import { elapsed } from '../../utils/durations';
import { shiftMarks } from '../../utils/recordMarks';

/** A shift from the API or this phone, which opens its record. Takes `hideDriver` and `timeOnly` as PrestartRow does. */
export default function ShiftRow({ shift, hideDriver, timeOnly }) {
  const navigation = useNavigation();
  const when = useWhen(timeOnly);
  const marks = shiftMarks(shift, useSession().isAdmin);
  const combination = combinationName([shift, ...everyTrailerOf(shift)]);
  return (
    <RecordRow
      noun="Shift"
      icon="speedometer-outline"
      tone={marks[0].tone}
      title={hideDriver ? `Shift · ${combination}` : combination}
      details={[
        !hideDriver && shift.driver_name,
        when(shift.start_at),
        shift.end_at && elapsed(shift.start_at, shift.end_at),
      ]}
      marks={marks}
      onPress={() => navigation.navigate('RecordDetail', { shiftId: shift.id })}
    />
  );
}
