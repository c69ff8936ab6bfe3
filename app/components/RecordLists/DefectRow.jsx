import { useNavigation } from '@react-navigation/native';

import RecordRow from './RecordRow';
import { useWhen } from '../../hooks/common/useCompanyTime';
import useSession from '../../hooks/common/useSession';
import { excerpt } from '../../utils/excerpt';
import { defectMarks } from '../../utils/recordMarks';

/** A fault from the API or this phone, which opens its detail. Takes `hideDriver` and `timeOnly` as PrestartRow does. */
export default function DefectRow({ defect, hideDriver, timeOnly }) {
  const navigation = useNavigation();
  const when = useWhen(timeOnly);
  const marks = defectMarks(defect, useSession().isAdmin);
  return (
    <RecordRow
      noun="Defect"
      icon="construct-outline"
      tone={defect.status === 'resolved' ? 'neutral' : marks[0].tone}
      title={excerpt(defect.worst_description ?? defect.description)}
      details={[defect.registration, !hideDriver && defect.driver_name, when(defect.created_at)]}
      marks={marks}
      onPress={() => navigation.navigate('DefectDetail', { id: defect.id })}
    />
  );
}
