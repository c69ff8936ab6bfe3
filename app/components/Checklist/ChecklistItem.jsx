import { ANSWER_VALUES } from '@prestart/domain';
import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import AnswerButton from './AnswerButton';
import Inset from './Inset';
import KnownFault, { isSameAs } from './KnownFault';
import RepairNote from './RepairNote';
import { statusLook } from '../../constants/statuses';
import { CORNER, SPACE } from '../../constants/tokens';
import useChecklistItem from '../../hooks/checklist/useChecklistItem';
import useTheme from '../../hooks/common/useTheme';
import { counted } from '../../utils/counted';
import { AppText, Row, Stack, Touch } from '../common';
import FaultSummary from '../FaultReport/FaultSummary';
import UnsavedFault from '../FaultReport/UnsavedFault';

function SavedFault({ item, fault, onPress }) {
  const { label, tone } = statusLook('severity', fault.severity);
  const title = 'Your report';
  const more = [fault.photos.length > 0 && counted(fault.photos.length, 'photo'), 'Tap to edit']
    .filter(Boolean)
    .join(' · ');
  return (
    <Touch aria-label={`${item.label}: ${[title, label, fault.description, more].join(', ')}`} onPress={onPress}>
      <Inset tone={tone}>
        <Stack gap="xs">
          <FaultSummary fault={fault} title={title} lines={3} />
          <AppText variant="label" color={tone}>
            {more}
          </AppText>
        </Stack>
      </Inset>
    </Touch>
  );
}

/** One thing to check. `faults` and `repairs` are the whole vehicle's, so that the props outlast an answer. */
function ChecklistItem({ item, faults, repairs, guide }) {
  const { colors } = useTheme();
  const { answer, isPutAside, choose, openFault, stillThere, worse } = useChecklistItem(item, guide);
  const setRow = useCallback((row) => guide.setRow(item.id, row), [guide, item]);
  const onItem = ({ item_key }) => item_key === item.key;
  const knownFaults = faults.filter(onItem);
  const fault = answer?.fault;

  return (
    <View ref={setRow} style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <Stack gap="xs" style={styles.words}>
        <Row wrap spread>
          <AppText variant="heading" style={styles.label}>
            {item.label}
          </AppText>
          {!item.required && (
            <AppText variant="small" color="muted">
              Optional
            </AppText>
          )}
        </Row>
        {Boolean(item.hint) && <AppText color="soft">{item.hint}</AppText>}
      </Stack>
      {repairs.filter(onItem).map((repair) => (
        <RepairNote key={repair.id} repair={repair} />
      ))}
      {knownFaults.map((known) => (
        <KnownFault
          key={known.id}
          known={known}
          about={knownFaults.length > 1 ? `${item.label}, ${known.description}` : item.label}
          fault={fault}
          onStillThere={stillThere}
          onWorse={worse}
        />
      ))}
      <Row wrap role="radiogroup" aria-label={item.label}>
        {ANSWER_VALUES.filter((value) => value !== 'na' || item.allow_na).map((value) => (
          <AnswerButton
            key={value}
            {...statusLook('answer', value)}
            about={item.label}
            value={value}
            chosen={answer?.value === value}
            onPress={choose}
          />
        ))}
      </Row>
      {fault && !knownFaults.some((known) => isSameAs(fault, known)) && (
        <SavedFault item={item} fault={fault} onPress={openFault} />
      )}
      {isPutAside && <UnsavedFault about={item.label} onFinish={openFault} />}
    </View>
  );
}

export default memo(ChecklistItem);

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: SPACE.md, borderRadius: CORNER.xl, borderWidth: 1 },
  words: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs },
  label: { flexShrink: 1 },
});
