import { StyleSheet, View } from 'react-native';

import TabButton from './TabButton';
import { AppText, Icon } from '../components/common';
import { COLUMN } from '../components/common/column';
import { CORNER, SIZE, SPACE } from '../constants/tokens';
import useTheme from '../hooks/common/useTheme';

/** The docked tab bar: labelled icons, with a tinted pill behind the one that is open. Others may show a warning mark. */
export default function TabDock({ tabs, state, descriptors, navigation, insets }) {
  const { colors, tones, lift } = useTheme();
  const dock = { backgroundColor: colors.card, borderColor: colors.border, boxShadow: lift };
  return (
    <View style={[styles.dock, dock, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[COLUMN, styles.tabs]}>
        {tabs.map((tab) => {
          const { name, label } = tab;
          const open = state.routes[state.index].name === name;
          const { tabBarBadge } = descriptors[state.routes.find((route) => route.name === name).key].options;
          return (
            <TabButton key={name} tab={tab} open={open} onPress={() => navigation.navigate(name)} style={styles.tab}>
              {(icon, color) => (
                <>
                  <View style={[styles.pill, { backgroundColor: open ? tones.accent.tint : colors.card }]}>
                    {icon}
                    {Boolean(tabBarBadge) && !open && (
                      <Icon name="alert-circle" size={16} color="error" style={styles.badge} />
                    )}
                  </View>
                  <AppText variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                    {label}
                  </AppText>
                </>
              )}
            </TabButton>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: CORNER.xl,
    borderTopRightRadius: CORNER.xl,
  },
  tabs: { flexDirection: 'row', paddingHorizontal: SPACE.xs },
  tab: { flexGrow: 1, minHeight: SIZE.glove, alignItems: 'center', gap: 2, paddingVertical: SPACE.sm },
  badge: { position: 'absolute', top: -2, end: 2 },
  pill: { width: 52, height: 30, borderRadius: CORNER.pill, alignItems: 'center', justifyContent: 'center' },
});
