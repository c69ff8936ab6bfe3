import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { AppText, Panel, Stack } from '../common';
import FaultPhotos from './FaultPhotos';
import OfficeStatus from '../FaultReport/OfficeStatus';
import RecordRow from '../RecordLists/RecordRow';

function Step({ step: { text, note } }) {
  return (
    <View>
      <AppText variant="small" color="muted">
        {text}
      </AppText>
      {Boolean(note) && <AppText selectable>{note}</AppText>}
    </View>
  );
}

function Fault({ fault: { id, title, details, marks, description, photos, steps }, canOpen, ownReport }) {
  const navigation = useNavigation();
  return (
    <View>
      <RecordRow
        noun="Defect"
        title={title}
        details={details}
        marks={marks}
        onPress={canOpen ? () => navigation.navigate('DefectDetail', { id }) : undefined}
      />
      <Stack style={styles.body}>
        <AppText selectable>{description}</AppText>
        <FaultPhotos report={photos} of={title} />
        <Stack gap="xs">
          {steps.map((step) => (
            <Step key={step.text} step={step} />
          ))}
        </Stack>
        {ownReport && <OfficeStatus defect={ownReport} />}
      </Stack>
    </View>
  );
}

/** A driver can open only their own reports, each of which also says whether the office has it. */
export default function FaultsBlock({ block: { title, icon, tone, faults }, ownReports, isAdmin }) {
  return (
    <Panel rows icon={icon} tone={tone} title={title}>
      {faults.map((fault) => {
        const ownReport = ownReports.find(({ id }) => id === fault.id);
        return <Fault key={fault.id} fault={fault} canOpen={isAdmin || Boolean(ownReport)} ownReport={ownReport} />;
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
