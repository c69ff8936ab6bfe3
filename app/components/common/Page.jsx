import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import { COLUMN, WIDE_COLUMN, WideListContext } from './column';
import Row from './Row';
import useRefreshControl from './useRefreshControl';
import { SPACE } from '../../constants/tokens';
import useIsDesktop from '../../hooks/common/useIsDesktop';
import useTheme from '../../hooks/common/useTheme';

/**
 * A screen's frame. Children scroll between a fixed `header` and a docked `footer`. A tab's screen gives a large
 * `title` and an `action` beside it. With `scroll={false}` the child, such as a PagedList, scrolls itself.
 * A `floating` footer has no dock, for above the tab bar. AppFrame keeps all of it clear of the status bar and the keyboard.
 * A `wide` page fills a desktop's window, as a list does unless told not to.
 */
export default function Page({
  title,
  action,
  header,
  footer,
  floating,
  scroll = true,
  wide = !scroll,
  centered,
  onRefresh,
  scrollRef,
  children,
}) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const isWide = useIsDesktop() && wide;
  const column = isWide ? WIDE_COLUMN : COLUMN;
  const end = footer ? 0 : bottom;
  return (
    <View style={[styles.fill, { backgroundColor: colors.page }]}>
      {Boolean(title || header) && (
        <View style={[column, styles.header]}>
          {Boolean(title) && (
            <Row spread style={styles.titleRow}>
              <AppText role="heading" variant="display" maxFontSizeMultiplier={1.4} style={styles.fill}>
                {title}
              </AppText>
              {action}
            </Row>
          )}
          {header}
        </View>
      )}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            column,
            styles.content,
            centered && styles.centered,
            { paddingBottom: SPACE.xxl + end },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, { paddingBottom: end }]}>
          <WideListContext value={isWide}>{children}</WideListContext>
        </View>
      )}
      {Boolean(footer) && (
        <View style={!floating && [styles.dock, { backgroundColor: colors.card, borderColor: colors.border }]}>
          <View style={[COLUMN, styles.footer, { paddingBottom: Math.max(bottom, SPACE.md) }]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: SPACE.md, paddingVertical: SPACE.sm },
  titleRow: { minHeight: 48, paddingStart: SPACE.xs },
  content: { flexGrow: 1, gap: SPACE.md, paddingTop: SPACE.sm },
  centered: { justifyContent: 'center', maxWidth: 460 },
  dock: { borderTopWidth: 1 },
  footer: { gap: SPACE.sm, paddingTop: SPACE.md },
});
