import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import useSession from '../../hooks/common/useSession';
import { counted } from '../../utils/counted';
import { defectMarks } from '../../utils/recordMarks';
import { AppText, Panel, Stack } from '../common';
import FaultPhotos from './FaultPhotos';
import OfficeStatus from '../FaultReport/OfficeStatus';
import RecordRow from '../RecordLists/RecordRow';

function Fault({ fault }) {
  const navigation = useNavigation();
  const { member, isAdmin } = useSession();
  const title = fault.item_label ?? 'Reported on shift';
  return (
    <View>
      <RecordRow
        noun="Defect"
        title={title}
        details={[fault.repeat_of && 'A known fault, reported again']}
        marks={defectMarks(fault, isAdmin)}
        onPress={() => navigation.navigate('DefectDetail', { id: fault.id })}
      />
      <Stack style={styles.body}>
        <AppText selectable>{fault.description}</AppText>
        <FaultPhotos report={fault} of={title} />
        {fault.driver_id === member.id && <OfficeStatus defect={fault} />}
      </Stack>
    </View>
  );
}

/** The faults found in a pre-start and during its shift, as they were reported. */
export default function FaultsPanel({ faults }) {
  if (faults.length === 0) return null;
  return (
    <Panel rows icon="construct-outline" tone="warning" title={counted(faults.length, 'fault')}>
      {faults.map((fault) => (
        <Fault key={fault.id} fault={fault} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
