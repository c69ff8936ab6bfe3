import { useDeferredValue } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { Stack } from '../common';
import { COLUMN } from '../common/column';
import ChecklistItem from './ChecklistItem';

const FIRST_SCREENFUL = 12;
const NONE = [];

/**
 * One section's items, under `children`. Rows aren't recycled, so scrolling to the next one draws nothing; a long
 * section draws its first screenful at once and the rest in the background.
 */
export default function SectionList({ items, faults = NONE, repairs, guide, children }) {
  const { setScroller, setContent, onLayout } = guide;
  const drawn = useDeferredValue(items.length, Math.min(items.length, FIRST_SCREENFUL));
  return (
    <ScrollView ref={setScroller} onLayout={onLayout}>
      <Stack ref={setContent} collapsable={false} style={[COLUMN, styles.content]}>
        {children}
        {items.slice(0, drawn).map((item) => (
          <ChecklistItem key={item.id} item={item} faults={faults} repairs={repairs} guide={guide} />
        ))}
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACE.xs, paddingBottom: SPACE.lg } });
