import { useDeferredValue } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { Stack } from '../common';
import ChecklistItem from './ChecklistItem';
import RowBatch from './RowBatch';
import { COLUMN } from '../common/column';

const BATCH = 10;
const NONE = [];

/**
 * One section's items, under `children`. Rows aren't recycled, so scrolling to the next one draws nothing; a long
 * section draws its first batch at once and the rest in the background.
 */
export default function SectionList({ items, faults = NONE, repairs, guide, children }) {
  const { setScroller, setContent, onLayout } = guide;
  const batches = useDeferredValue(Math.ceil(items.length / BATCH), 1);
  return (
    <ScrollView ref={setScroller} onLayout={onLayout}>
      <Stack ref={setContent} collapsable={false} style={[COLUMN, styles.content]}>
        {children}
        {Array.from({ length: batches }, (_, batch) => (
          <RowBatch key={batch}>
            {items.slice(batch * BATCH, (batch + 1) * BATCH).map((item) => (
              <ChecklistItem key={item.id} item={item} faults={faults} repairs={repairs} guide={guide} />
            ))}
          </RowBatch>
        ))}
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACE.xs, paddingBottom: SPACE.lg } });
