import { View } from 'react-native';

import useTheme from '../../hooks/common/useTheme';
import { NothingHere } from '../common';

const REASONS = {
  unreadable: {
    icon: 'warning-outline',
    tone: 'error',
    title: "Can't open this phone's records",
    message: 'Nothing has been changed or lost. Free some storage or restart the phone, then try again.',
    label: 'Try again',
  },
  newerRelease: {
    icon: 'arrow-up-circle-outline',
    tone: 'warning',
    title: 'Update the app',
    message:
      "A newer version saved this phone's records. Nothing has been changed or lost, and that version will open them.",
    label: 'Try again',
  },
  otherWindow: {
    icon: 'browsers-outline',
    title: 'Open in another tab',
    message: 'The app runs in one tab at a time, so that two tabs never overwrite each other.',
    label: 'Use it here',
  },
};

/** Stands in for the whole app when its store can't be used. */
export default function HaltedScreen({ reason, onRelaunch }) {
  const { colors } = useTheme();
  const { label, ...words } = REASONS[reason];
  return (
    <View style={{ flex: 1, justifyContent: 'center', backgroundColor: colors.page }}>
      <NothingHere {...words} action={{ label, onPress: onRelaunch }} />
    </View>
  );
}
