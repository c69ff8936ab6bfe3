import { createContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import { SlidingPanel } from './gestureViews';
import IconButton from './IconButton';
import { ScreenOverlay } from './Overlay';
import Row from './Row';
import Scrim from './Scrim';
import { CORNER, SIZE, SPACE } from '../../constants/tokens';
import useTheme from '../../hooks/common/useTheme';

/** Tells a text field that it is in a sheet, which needs an input of its own to rise with the keyboard. */
export const InSheetContext = createContext(false);

function SheetBody({ title, subtitle, guarded, rows, onClose, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <>
      <Scrim onPress={guarded ? undefined : onClose} />
      <View role="dialog" aria-modal aria-label={title} style={styles.column}>
        <SlidingPanel
          topInset={insets.top + SPACE.xxl}
          closesOnSwipe={!guarded}
          onClose={onClose}
          style={[styles.sheet, { backgroundColor: colors.card }]}
        >
          <View style={[styles.grip, { backgroundColor: guarded ? colors.card : colors.border }]} />
          <Row gap="md" align="flex-start" style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {Boolean(subtitle) && <AppText color="muted">{subtitle}</AppText>}
            </View>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <View style={[!rows && styles.padded, { paddingBottom: insets.bottom + SPACE.lg }]}>
            <InSheetContext value>{children}</InSheetContext>
          </View>
        </SlidingPanel>
      </View>
    </>
  );
}

/**
 * A bottom sheet as tall as its content, shown while it is mounted and `open`. A `guarded` one ignores swipes and taps
 * outside, so only its Close button and the back key call `onClose`, which may ask first. `rows` drops the padding.
 */
export default function Sheet({ open = true, ...props }) {
  if (!open) return null;
  return (
    <ScreenOverlay onDismiss={props.onClose}>
      <SheetBody {...props} />
    </ScreenOverlay>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: SIZE.column, alignSelf: 'center', pointerEvents: 'box-none' },
  sheet: { borderTopLeftRadius: CORNER.xl, borderTopRightRadius: CORNER.xl, overflow: 'hidden' },
  grip: { alignSelf: 'center', width: 36, height: 4, marginTop: SPACE.sm, borderRadius: CORNER.pill },
  header: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  titles: { flex: 1, minWidth: 0, paddingTop: SPACE.sm },
  padded: { paddingHorizontal: SPACE.lg, gap: SPACE.lg },
});
