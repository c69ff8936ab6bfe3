import { memo, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../../constants/tokens';
import useDraft from '../../hooks/checklist/useDraft';
import { stillToAnswer } from '../../services/checklist/draftView';
import { FilterButton, Row } from '../common';

function SectionTab({ section: { name, items }, ...props }) {
  const left = useDraft(({ draft }) => stillToAnswer(draft, items).length);
  return (
    <FilterButton
      {...props}
      role="tab"
      aria-selected={props.selected}
      aria-label={`${name}, ${left > 0 ? `${left} left` : 'done'}`}
      icon={left > 0 ? undefined : 'checkmark-circle'}
      label={left > 0 ? `${name} · ${left}` : name}
    />
  );
}

/** Every section with how many answers it lacks. Any of them can be opened at any time. */
function SectionTabs({ sections, current, onChoose }) {
  const scroller = useRef(null);
  const row = useRef(null);
  const tab = useRef(null);
  useEffect(() => {
    tab.current.measureLayout(row.current, (x) => scroller.current?.scrollTo({ x: Math.max(x - SPACE.huge, 0) }));
  }, [current]);

  return (
    <ScrollView horizontal ref={scroller} showsHorizontalScrollIndicator={false} style={styles.bleed}>
      <Row ref={row} role="tablist" aria-label="Sections" style={styles.margins}>
        {sections.map((section, index) => (
          <SectionTab
            key={section.name}
            ref={index === current ? tab : undefined}
            section={section}
            selected={index === current}
            onPress={() => onChoose(index)}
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
