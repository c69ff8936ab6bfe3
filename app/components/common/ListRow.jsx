import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import IconChip from './IconChip';
import Row from './Row';
import Touch from './Touch';
import { SPACE } from '../../constants/tokens';

/**
 * A row in a `Panel rows`: an icon chip (or `leading`), title, subtitle, children such as pills underneath, and
 * `trailing`. With `onPress` it is a button, and a screen reader reads all of its words.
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
  const content = (
    <>
      {leading ?? (icon && <IconChip icon={icon} tone={tone} />)}
      <View style={styles.words}>
        <AppText variant="strong" color={titleColor}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="small" color="muted" numberOfLines={subtitleLines}>
            {subtitle}
          </AppText>
        )}
        {Boolean(children) && (
          <Row wrap gap="xs" style={styles.below}>
            {children}
          </Row>
        )}
      </View>
      {trailing}
      {onPress && chevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touch {...props} onPress={onPress} style={styles.row}>
      {content}
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  words: { flex: 1, minWidth: 0, gap: 2 },
  below: { marginTop: SPACE.xs },
});
