import { ScrollView, StyleSheet, View } from 'react-native';

import { tabsFor } from './routes';
import TabButton from './TabButton';
import { AppText, Icon } from '../components/common';
import { CORNER, SIZE, SPACE } from '../constants/tokens';
import useSession from '../hooks/common/useSession';
import useTheme from '../hooks/common/useTheme';

/** The tabs at desktop width. It is given the stack's state, since it stays beside the screens that open over them. */
export default function SideBar({ state, descriptors, navigation }) {
  const { colors, tones } = useTheme();
  const { company, isAdmin } = useSession();
  const tabs = tabsFor(isAdmin);
  const [{ key, state: inner }] = state.routes;
  const openTab = inner?.routes[inner.index ?? 0].name ?? tabs[0].name;
  const { markedTab } = descriptors[key].options;

  return (
    <ScrollView role="navigation" style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <AppText variant="heading" numberOfLines={3} style={styles.company}>
        {company?.name}
      </AppText>
      <View role="tablist" aria-orientation="vertical" style={styles.tabs}>
        {tabs.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            open={tab.name === openTab}
            onPress={() => navigation.popTo('Tabs', { screen: tab.name })}
            style={[styles.tab, tab.name === openTab && { backgroundColor: tones.accent.tint }]}
          >
            {(icon, color) => (
              <>
                {icon}
                <AppText variant="strong" color={color} style={styles.label}>
                  {tab.label}
                </AppText>
                {tab.name === markedTab && <Icon name="alert-circle" size={18} color="error" />}
              </>
            )}
          </TabButton>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { width: 200, flexGrow: 0, flexShrink: 0, borderEndWidth: 1 },
  company: { padding: SPACE.xxl },
  tabs: { gap: SPACE.xs, paddingHorizontal: SPACE.md },
  tab: {
    minHeight: SIZE.tap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.md,
  },
  label: { flex: 1 },
});
