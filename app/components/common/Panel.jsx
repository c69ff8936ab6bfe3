import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Divider from './Divider';
import IconChip from './IconChip';
import Row from './Row';
import { CORNER, SPACE } from '../../constants/tokens';
import useTheme from '../../hooks/common/useTheme';

/**
 * The white card. A `title` gives it a header with an icon chip and an `action`. Children are padded and spaced,
 * or with `rows` run edge to edge between dividers.
 */
export default function Panel({ title, subtitle, icon, tone, action, rows, style, children, ...props }) {
  const { colors, shadow } = useTheme();
  const parts = Children.toArray(children);
  return (
    <View
      {...props}
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border, boxShadow: shadow }, style]}
    >
      {Boolean(title) && (
        <Row wrap gap="md" style={styles.header}>
          {icon && <IconChip icon={icon} tone={tone} />}
          <View style={styles.titles}>
            <AppText role="heading" variant="strong">
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="small" color="muted">
                {subtitle}
              </AppText>
            )}
          </View>
          {action}
        </Row>
      )}
      {Boolean(title) && parts.length > 0 && <Divider />}
      {rows
        ? parts.map((part, index) => (
            <Fragment key={part.key}>
              {index > 0 && <Divider inset={SPACE.lg} />}
              {part}
            </Fragment>
          ))
        : parts.length > 0 && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER.xl, borderWidth: 1 },
  header: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, minHeight: 64, alignContent: 'center' },
  // With large text the action drops to a line of its own before it can squeeze the title.
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 96, minWidth: 0 },
  body: { padding: SPACE.lg, gap: SPACE.md },
});
