import { Picker } from '@react-native-picker/picker';
import { memo } from 'react';

import { TYPE } from '../../constants/tokens';
import useTheme from '../../hooks/common/useTheme';
import { FieldFrame } from '../common';

/** Memoised, because the list is some 400 zones long and sits beside fields that are typed in. */
const ZonePicker = memo(function ZonePicker({ zones, value, error, onChange }) {
  const { colors } = useTheme();
  const text = { color: colors.text, fontSize: TYPE.heading.fontSize };
  return (
    <FieldFrame label="Time zone" hint="Sets “today” and the times on your records." error={error}>
      <Picker
        // The native picker tracks a position, which means another zone once the whole list has arrived.
        key={zones.length}
        aria-label="Time zone"
        accessibilityLabel="Time zone"
        selectedValue={value}
        onValueChange={(zone) => onChange('timezone', zone)}
        dropdownIconColor={colors.muted}
        itemStyle={[text, { height: 132 }]}
        style={[text, { flex: 1, minWidth: 0, minHeight: 48, borderWidth: 0, backgroundColor: colors.page }]}
      >
        {zones.map((zone) => (
          <Picker.Item key={zone} value={zone} label={zone.replace(/_/g, ' ')} />
        ))}
      </Picker>
    </FieldFrame>
  );
});

export default function TimeZoneField({ form, zones }) {
  return (
    <ZonePicker
      zones={zones}
      value={form.values.timezone}
      error={form.errorOf('timezone')}
      onChange={form.setFieldValue}
    />
  );
}
