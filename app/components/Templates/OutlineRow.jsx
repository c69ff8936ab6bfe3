import { itemTraits } from '@prestart/domain';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { SIZE, SPACE } from '../../constants/tokens';
import { counted } from '../../utils/counted';
import { AppText, Button, IconButton, Pill, Row, Stack, Touch } from '../common';

function SectionHead({ section, actions }) {
  return (
    <Row style={styles.row}>
      <Stack grow gap="none" style={styles.words}>
        <AppText role="heading" variant="heading">
          {section.name}
        </AppText>
        <AppText variant="small" color="muted">
          {section.items.length > 0 ? counted(section.items.length, 'item') : 'Left out until it has an item'}
        </AppText>
      </Stack>
      <IconButton
        plain
        icon="ellipsis-horizontal"
        label={`Options for ${section.name}`}
        onPress={() => actions.openMenu(section)}
      />
    </Row>
  );
}

const ItemLine = memo(function ItemLine({ item, sectionId, top, bottom, actions }) {
  const marks = itemTraits(item);
  const move = (icon, word, step, disabled) => (
    <IconButton
      plain
      color="soft"
      icon={icon}
      label={`Move ${item.label} ${word}`}
      disabled={disabled}
      onPress={() => actions.moveItem(item.id, step)}
    />
  );
  return (
    <Row gap="none" style={styles.row}>
      <Touch
        aria-label={[`Edit ${item.label}`, ...marks, item.hint].filter(Boolean).join(', ')}
        onPress={() => actions.editItem(sectionId, item)}
        style={[styles.words, styles.fill]}
      >
        <Row wrap gap="xs">
          <AppText style={styles.label}>{item.label}</AppText>
          {marks.map((mark) => (
            <Pill key={mark} label={mark} />
          ))}
        </Row>
        {Boolean(item.hint) && (
          <AppText variant="small" color="muted" numberOfLines={1}>
            {item.hint}
          </AppText>
        )}
      </Touch>
      {move('arrow-up', 'up', -1, top)}
      {move('arrow-down', 'down', 1, bottom)}
    </Row>
  );
});

/** One line of the editor: a section's head, one of its items, or the button that adds another. */
export default function OutlineRow({ row: { kind, section, item, top, bottom }, actions }) {
  if (kind === 'head') return <SectionHead section={section} actions={actions} />;
  if (kind === 'item')
    return <ItemLine item={item} sectionId={section.id} top={top} bottom={bottom} actions={actions} />;
  return (
    <Button
      small
      kind="plain"
      icon="add"
      label="Add item"
      aria-label={`Add item to ${section.name}`}
      onPress={() => actions.editItem(section.id)}
      style={styles.add}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.glove, paddingEnd: SPACE.xs },
  words: { paddingStart: SPACE.lg, paddingVertical: SPACE.md },
  fill: { flex: 1, minWidth: 0, minHeight: SIZE.glove, justifyContent: 'center', gap: 2 },
  label: { flexShrink: 1, marginEnd: SPACE.xs },
  add: { minHeight: 52, justifyContent: 'flex-start' },
});
