import { ScrollView, StyleSheet } from 'react-native';

import FilterButton from './FilterButton';
import Row from './Row';
import { SPACE } from '../../constants/tokens';

/**
 * One choice among chips. It scrolls sideways to the page's edges, or with `wrap` takes more lines.
 * @param {{label: string, options: {value: *, label: string, icon?: string}[]}} props
 */
export default function FilterRow({ label, options, value, onChange, wrap }) {
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={wrap}>
      {options.map((option) => (
        <FilterButton
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          selected={option.value === value}
          label={option.label}
          icon={option.icon}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.margins}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  margins: { paddingHorizontal: SPACE.lg },
});
