import { Switch, View } from 'react-native';

import { INK } from '../../constants/tokens';
import useTheme from '../../hooks/useTheme';
import ListRow from './ListRow';

/** A ListRow that is a switch all over, so that it needs no aim. */
export default function SwitchRow({ value, onChange, ...props }) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      chevron={false}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden inert style={{ pointerEvents: 'none' }}>
          <Switch
            value={value}
            trackColor={{ false: colors.outline, true: colors.accent }}
            thumbColor={INK.white}
            activeThumbColor={INK.white}
            style={{ minHeight: 26, minWidth: 46 }}
          />
        </View>
      }
    />
  );
}
