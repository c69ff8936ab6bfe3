import { ANSWER_VALUES, kindOf } from '@prestart/domain';
import { memo, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnswerPhotos, NoteSheet } from './AnswerNote';
import ItemFaults from './ItemFaults';
import ReadingField from './ReadingField';
import RepairNote from './RepairNote';
import { statusLook } from '../../constants/statuses';
import { CORNER, SPACE } from '../../constants/tokens';
import useChecklistItem from '../../hooks/checklist/useChecklistItem';
import useTheme from '../../hooks/common/useTheme';
import { counted } from '../../utils/counted';
import { AppText, FieldError, IconButton, Notice, Row, Stack } from '../common';
import AnswerButton from '../FaultReport/AnswerButton';
import KnownFault from '../FaultReport/KnownFault';

/** An item's words, and its note. No answer changes them. */
const ItemHead = memo(function ItemHead({ item, note, photoCount, onInput }) {
  const [isNoting, setNoting] = useState(false);
  const attached = [note?.trim(), photoCount > 0 && counted(photoCount, 'photo')].filter(Boolean).join(' · ');
  return (
    <Row align="flex-start" gap="xs">
      <Stack grow gap="xs" style={styles.words}>
        <AppText variant="heading">{item.label}</AppText>
        {Boolean(item.hint) && <AppText color="soft">{item.hint}</AppText>}
        {!item.required && (
          <AppText variant="small" color="muted">
            Optional
          </AppText>
        )}
        {Boolean(attached) && (
          <AppText variant="small" color="accent" numberOfLines={3}>
            Note: {attached}
          </AppText>
        )}
      </Stack>
      <IconButton
        plain
        icon={attached ? 'chatbox-ellipses' : 'chatbox-ellipses-outline'}
        color={attached ? 'accent' : 'muted'}
        label={`${item.label}: ${attached ? 'Edit the note' : 'Add a note'}`}
        onPress={() => setNoting(true)}
        style={styles.note}
      />
      {isNoting && <NoteSheet item={item} note={note} onChange={onInput} onClose={() => setNoting(false)} />}
    </Row>
  );
});

/** A reading decides a Pass, so an item that takes one has no such button. */
function Answers({ item, answer, input, actions }) {
  const { takesReading } = kindOf(item);
  const isOffered = (value) => ({ pass: !takesReading, fail: true, na: item.allow_na })[value];
  const buttons = (
    <Row wrap role="radiogroup" aria-label={item.label} style={styles.answers}>
      {ANSWER_VALUES.filter(isOffered).map((value) => (
        <AnswerButton
          key={value}
          {...statusLook('answer', value)}
          about={item.label}
          value={value}
          chosen={answer?.value === value}
          onPress={actions.choose}
        />
      ))}
    </Row>
  );
  if (!takesReading) return buttons;
  return (
    <ReadingField
      item={item}
      typed={input?.typed}
      reading={answer?.reading}
      onType={actions.input}
      onEnter={actions.enterReading}
    >
      {buttons}
    </ReadingField>
  );
}

/** One thing to check. `faults` and `repairs` are the whole vehicle's, so that the props outlast an answer. */
function ChecklistItem(props) {
  const { item, answer, input, unsaved, faults, repairs, guide } = props;
  const { colors } = useTheme();
  const knownFaults = useMemo(() => faults.filter(({ item_key }) => item_key === item.key), [faults, item]);
  const { actions, lacksPhoto, lacksReading } = useChecklistItem(props, knownFaults);
  const setRow = useCallback((row) => guide.setRow(item.id, row), [guide, item]);

  return (
    <View ref={setRow} style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <ItemHead
        item={item}
        note={input?.note}
        photoCount={item.photo_required ? 0 : input?.photos?.length}
        onInput={actions.input}
      />
      {repairs
        .filter(({ item_key }) => item_key === item.key)
        .map((repair) => (
          <RepairNote key={repair.id} repair={repair} />
        ))}
      {knownFaults.map((known) => (
        <KnownFault
          key={known.id}
          known={known}
          about={knownFaults.length > 1 ? `${item.label}, ${known.description}` : item.label}
          report={answer?.faults?.find((fault) => fault.repeat_of === known.id)}
          onStillThere={actions.stillThere}
          onWorse={actions.worse}
        />
      ))}
      {kindOf(item) ? (
        <Answers item={item} answer={answer} input={input} actions={actions} />
      ) : (
        <Notice tone="warning" icon="download" title="Update the app" message="This version can't show this item." />
      )}
      {lacksReading && !input?.typed && (
        <Notice
          tone="warning"
          icon="speedometer"
          message="Enter the reading too, or this check is marked incomplete."
        />
      )}
      {Boolean(answer?.faults || unsaved) && (
        <ItemFaults item={item} answer={answer} unsaved={unsaved} actions={actions} />
      )}
      {item.photo_required && answer?.value !== 'na' && (
        <AnswerPhotos item={item} label="Photo required" onAdded={() => guide.moveOnFrom(item, knownFaults)} />
      )}
      {lacksPhoto && <FieldError message="Add a photo to finish this item." />}
    </View>
  );
}

export default memo(ChecklistItem);

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: SPACE.md, borderRadius: CORNER.xl, borderWidth: 1 },
  words: { paddingStart: SPACE.xs, paddingTop: SPACE.xs },
  answers: { maxWidth: '100%' },
  note: { marginTop: -SPACE.sm, marginBottom: -SPACE.sm, marginEnd: -SPACE.xs },
});
