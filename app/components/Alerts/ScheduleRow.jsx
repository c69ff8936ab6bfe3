import { useNavigation } from '@react-navigation/native';

import { useSavedSchedule } from '../../hooks/alerts/useCheckSchedule';
import { scheduleInWords } from '../../utils/checkSchedule';
import { ListRow } from '../common';

/** The way to the Checks due screen. */
export default function ScheduleRow({ tone }) {
  const navigation = useNavigation();
  const { data } = useSavedSchedule();
  return (
    <ListRow
      icon="alarm-outline"
      tone={tone}
      title="Checks due"
      subtitle={data ? scheduleInWords(data) : 'Hear who hasn’t checked'}
      onPress={() => navigation.navigate('CheckSchedule')}
    />
  );
}
