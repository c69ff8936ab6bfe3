import { memo, useDeferredValue, useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import ChecklistItem from './ChecklistItem';
import RowBatch from './RowBatch';
import { SPACE } from '../../constants/tokens';
import { useItemStates } from '../../hooks/checklist/useChecklistItem';
import { Stack } from '../common';
import { COLUMN } from '../common/column';

const BATCH = 10;
const NONE = [];

const isSameBatch = (before, after) =>
  ['items', 'faults', 'repairs', 'guide', 'unsaved'].every((name) => before[name] === after[name]) &&
  after.items.every(({ id }) => before.answers[id] === after.answers[id] && before.inputs[id] === after.inputs[id]);

const Batch = memo(function Batch({ items, answers, inputs, unsaved, ...shared }) {
  return (
    <RowBatch>
      {items.map((item) => (
        <ChecklistItem
          {...shared}
          key={item.id}
          item={item}
          answer={answers[item.id]}
          input={inputs[item.id]}
          unsaved={unsaved.find((form) => form.answer_id === item.id)}
        />
      ))}
    </RowBatch>
  );
}, isSameBatch);

/** Reads the store once for all rows. An answer then draws only its own batch, and in that only its own row. */
function Rows({ items, ...shared }) {
  const states = useItemStates();
  const batches = useMemo(
    () => Array.from({ length: Math.ceil(items.length / BATCH) }, (_, at) => items.slice(at * BATCH, (at + 1) * BATCH)),
    [items],
  );
  const drawn = useDeferredValue(batches.length, 1);
  return batches.slice(0, drawn).map((batch, at) => <Batch {...shared} {...states} key={at} items={batch} />);
}

/**
 * One section's items, under `children`. Rows aren't recycled, so scrolling to the next one draws nothing; a long
 * section draws its first batch at once and the rest in the background.
 */
export default function SectionList({ items, faults = NONE, repairs, guide, children }) {
  const { setScroller, setContent, onLayout } = guide;
  return (
    <ScrollView ref={setScroller} onLayout={onLayout} keyboardShouldPersistTaps="handled">
      <Stack ref={setContent} collapsable={false} style={[COLUMN, styles.content]}>
        {children}
        <Rows items={items} faults={faults} repairs={repairs} guide={guide} />
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACE.xs, paddingBottom: SPACE.lg } });
