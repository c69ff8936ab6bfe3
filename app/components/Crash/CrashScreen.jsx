import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, useColorScheme } from 'react-native';

import { CORNER, DARK, LIGHT, SIZE, SPACE, TYPE } from '../../constants/tokens';

/** Built from React Native's own parts, since the theme, the store or a shared component may be what failed. */
export default function CrashScreen({ resetErrorBoundary }) {
  const { colors } = useColorScheme() === 'dark' ? DARK : LIGHT;

  // A failure during launch would otherwise stay hidden behind the splash screen.
  useEffect(() => void SplashScreen.hide(), []);

  return (
    <ScrollView style={{ backgroundColor: colors.page }} contentContainerStyle={styles.page}>
      <Text role="heading" style={[TYPE.title, styles.words, { color: colors.text }]}>
        Something went wrong
      </Text>
      <Text role="alert" style={[TYPE.body, styles.words, { color: colors.soft }]}>
        Checks and faults that you saved are still on this device. If this keeps happening, tell your admin.
      </Text>
      <Pressable
        role="button"
        onPress={() => resetErrorBoundary()}
        style={({ pressed }) => [styles.button, { backgroundColor: colors.action }, pressed && styles.pressed]}
      >
        <Text style={[TYPE.heading, { color: colors.onAction }]}>Try again</Text>
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.xxl,
    paddingVertical: 2 * SPACE.huge,
  },
  words: { maxWidth: 320, textAlign: 'center' },
  button: {
    minHeight: SIZE.glove,
    justifyContent: 'center',
    marginTop: SPACE.md,
    paddingHorizontal: 2 * SPACE.huge,
    borderRadius: CORNER.lg,
  },
  pressed: { opacity: 0.75 },
});
