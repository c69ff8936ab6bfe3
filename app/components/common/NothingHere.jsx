import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Button from './Button';
import IconChip from './IconChip';
import { SPACE } from '../../constants/tokens';

/** An empty state: what is missing, and what to do next. `action` is a Button's props. */
export default function NothingHere({ icon, tone = 'accent', title, message, action }) {
  return (
    <View style={styles.frame}>
      <IconChip icon={icon} tone={tone} size={52} />
      <AppText center variant="heading" style={styles.title}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText center color="muted" style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <Button small kind="tinted" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.xxl, paddingHorizontal: SPACE.lg },
  title: { marginTop: SPACE.sm, maxWidth: '100%' },
  message: { width: '100%', maxWidth: 320 },
  action: { marginTop: SPACE.md },
});
