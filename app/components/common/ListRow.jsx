import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { WideListContext } from './column';
import Icon from './Icon';
import IconChip from './IconChip';
import Row from './Row';
import Touch from './Touch';
import { SIZE, SPACE } from '../../constants/tokens';

/**
 * A row in a `Panel rows`: an icon chip (or `leading`), title, subtitle, children such as pills underneath, and
 * `trailing`. With `onPress` it is a button, and a screen reader reads all of its words. In a wide list
 * they share one line.
 */
export default function ListRow({
  icon,
  tone,
  leading,
  title,
  titleColor,
  subtitle,
  subtitleLines,
  trailing,
  chevron = true,
  onPress,
  children,
  ...props
}) {
  const look = use(WideListContext) ? oneLine : stacked;
  const content = (
    <>
      {leading ?? (icon && <IconChip icon={icon} tone={tone} size={look === oneLine ? 30 : undefined} />)}
      <View style={look.words}>
        <AppText variant="strong" color={titleColor} style={look.title}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="small" color="muted" numberOfLines={subtitleLines} style={look.subtitle}>
            {subtitle}
          </AppText>
        )}
        {Boolean(children) && (
          <Row wrap gap="xs" style={look.marks}>
            {children}
          </Row>
        )}
      </View>
      {trailing}
      {onPress && chevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );
  if (!onPress) return <View style={look.row}>{content}</View>;
  return (
    <Touch {...props} onPress={onPress} style={look.row}>
      {content}
    </Touch>
  );
}

const stacked = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  words: { flex: 1, minWidth: 0, gap: 2 },
  marks: { marginTop: SPACE.xs },
});

const oneLine = StyleSheet.create({
  row: { ...stacked.row, minHeight: SIZE.tap, paddingVertical: SPACE.xs },
  words: { flex: 1, minWidth: 0, flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  title: { width: 300 },
  subtitle: { flex: 1 },
  marks: { maxWidth: '40%', marginStart: 'auto', justifyContent: 'flex-end' },
});
