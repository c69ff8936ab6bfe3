import { useNavigation } from '@react-navigation/native';

import RecordRow from './RecordRow';
import { useWhen } from '../../hooks/common/useCompanyTime';
import useNow from '../../hooks/common/useNow';
import useSession from '../../hooks/common/useSession';
import { ago } from '../../utils/durations';
import { excerpt } from '../../utils/excerpt';
import { defectMarks } from '../../utils/recordMarks';

/**
 * A fault from the API or this phone, which opens its detail. Takes `hideDriver` and `timeOnly` as PrestartRow does.
 * `withAge` says how long ago it was first reported.
 */
export default function DefectRow({ defect, hideDriver, hideVehicle, timeOnly, withAge }) {
  const navigation = useNavigation();
  const when = useWhen(timeOnly);
  const now = useNow();
  const marks = defectMarks(defect, useSession().isAdmin);
  return (
    <RecordRow
      noun="Defect"
      icon="construct-outline"
      tone={defect.status === 'resolved' ? 'neutral' : marks[0].tone}
      title={excerpt(defect.worst_description ?? defect.description)}
      details={[
        !hideVehicle && defect.registration,
        !hideDriver && defect.driver_name,
        withAge ? ago(defect.created_at, now) : when(defect.created_at),
      ]}
      marks={marks}
      onPress={() => navigation.navigate('DefectDetail', { id: defect.id })}
    />
  );
}
