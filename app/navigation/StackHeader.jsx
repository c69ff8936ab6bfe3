import { StyleSheet, View } from 'react-native';

import { AppText, IconButton, Row } from '../components/common';
import { COLUMN, WIDE_COLUMN } from '../components/common/column';
import { SIZE, SPACE } from '../constants/tokens';
import useIsDesktop from '../hooks/common/useIsDesktop';
import useTheme from '../hooks/common/useTheme';

/** A centred title between the round back chip and the screen's `headerRight`. */
export default function StackHeader({ navigation, options, back }) {
  const { colors } = useTheme();
  const column = useIsDesktop() ? WIDE_COLUMN : COLUMN;
  return (
    <View style={{ backgroundColor: colors.page }}>
      <Row style={[column, styles.bar]}>
        <View style={styles.side}>
          {back && options.headerBackVisible !== false && (
            <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
          )}
        </View>
        <AppText
          center
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {options.title}
        </AppText>
        <View style={[styles.side, styles.end]}>{options.headerRight?.()}</View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: SIZE.tap + 2 * SPACE.sm },
  side: { flexGrow: 1, flexShrink: 0, flexBasis: SIZE.tap },
  end: { alignItems: 'flex-end' },
  title: { flexShrink: 1 },
});
