import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useCallback, useState } from 'react';
import { Platform, View } from 'react-native';

import AppText from './AppText';
import FieldFrame from './FieldFrame';
import IconButton from './IconButton';
import Touch from './Touch';
import useTheme from '../../hooks/common/useTheme';

const toDate = (day) => (day ? parseISO(day) : undefined);

/** A calendar day as YYYY-MM-DD, or null. The calendar opens under the field on iOS, and as a dialog on Android. */
export default function DateField({
  label,
  value,
  onChange,
  min,
  max,
  opensOn = max ?? min,
  error,
  placeholder = 'Any day',
}) {
  const { colors, dark } = useTheme();
  const [open, setOpen] = useState(false);
  // Android's dialog goes back to `value` whenever it is given new handlers, so `onChange` must be stable too.
  const close = useCallback(() => setOpen(false), []);
  const pick = useCallback(
    (_, date) => {
      setOpen(false);
      onChange(format(date, 'yyyy-MM-dd'));
    },
    [onChange],
  );
  return (
    <View>
      <FieldFrame label={label} error={error} focused={open}>
        <Touch
          aria-label={label}
          aria-valuetext={value ?? undefined}
          onPress={() => setOpen(!open)}
          style={{ flex: 1, alignSelf: 'stretch', justifyContent: 'center' }}
        >
          <AppText color={value ? 'text' : 'muted'}>
            {value ? format(toDate(value), 'd MMM yyyy') : placeholder}
          </AppText>
        </Touch>
        {Boolean(value) && (
          <IconButton plain icon="close-circle" color="muted" label={`Clear ${label}`} onPress={() => onChange(null)} />
        )}
      </FieldFrame>
      {open && (
        <DateTimePicker
          mode="date"
          display={Platform.select({ ios: 'inline', default: 'default' })}
          value={toDate(value ?? opensOn) ?? new Date()}
          minimumDate={toDate(min)}
          maximumDate={toDate(max)}
          accentColor={colors.accent}
          themeVariant={dark ? 'dark' : 'light'}
          onValueChange={pick}
          onDismiss={close}
        />
      )}
    </View>
  );
}
