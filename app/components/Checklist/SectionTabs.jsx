import { memo, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { FilterButton, Row } from '../common';

const SectionTab = memo(function SectionTab({ name, index, left, onChoose, ...props }) {
  return (
    <FilterButton
      {...props}
      role="tab"
      aria-selected={props.selected}
      aria-label={`${name}, ${left > 0 ? `${left} left` : 'done'}`}
      icon={left > 0 ? undefined : 'checkmark-circle'}
      label={left > 0 ? `${name} · ${left}` : name}
      onPress={() => onChoose(index)}
    />
  );
});

/** Every section with how many answers it lacks. Any of them can be opened at any time. */
function SectionTabs({ sections, current, missing, onChoose }) {
  const scroller = useRef(null);
  const row = useRef(null);
  const tab = useRef(null);
  const isCombination = sections[0].unit !== sections.at(-1).unit;
  useEffect(() => {
    tab.current.measureLayout(row.current, (x) => scroller.current?.scrollTo({ x: Math.max(x - SPACE.huge, 0) }));
  }, [current, sections]);

  return (
    <ScrollView horizontal ref={scroller} showsHorizontalScrollIndicator={false} style={styles.bleed}>
      <Row ref={row} role="tablist" aria-label="Sections" style={styles.margins}>
        {sections.map((section, index) => (
          <SectionTab
            key={`${section.unit.id} ${section.name}`}
            ref={index === current ? tab : undefined}
            index={index}
            name={isCombination ? `${section.unit.vehicle.registration} ${section.name}` : section.name}
            selected={index === current}
            left={missing.filter(({ sectionIndex }) => sectionIndex === index).length}
            onChoose={onChoose}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

export default memo(SectionTabs);

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  margins: { paddingHorizontal: SPACE.lg },
});
