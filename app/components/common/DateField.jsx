import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useCallback, useState } from 'react';
import { Platform, View } from 'react-native';

import AppText from './AppText';
import Button from './Button';
import FieldFrame from './FieldFrame';
import IconButton from './IconButton';
import Touch from './Touch';
import useTheme from '../../hooks/common/useTheme';

const isInline = Platform.OS === 'ios';
const written = (date) => format(date, 'd MMM yyyy');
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
  const change = useCallback((_, date) => onChange(format(date, 'yyyy-MM-dd')), [onChange]);
  const pick = useCallback(
    (event, date) => {
      close();
      change(event, date);
    },
    [close, change],
  );
  const highlighted = toDate(value ?? opensOn) ?? new Date();
  return (
    <View>
      <FieldFrame label={label} error={error} focused={open}>
        <Touch
          aria-label={label}
          aria-valuetext={value ?? undefined}
          onPress={() => setOpen(!open)}
          style={{ flex: 1, alignSelf: 'stretch', justifyContent: 'center' }}
        >
          <AppText color={value ? 'text' : 'muted'}>{value ? written(toDate(value)) : placeholder}</AppText>
        </Touch>
        {Boolean(value) && (
          <IconButton plain icon="close-circle" color="muted" label={`Clear ${label}`} onPress={() => onChange(null)} />
        )}
      </FieldFrame>
      {open && (
        <DateTimePicker
          mode="date"
          display={isInline ? 'inline' : 'default'}
          value={highlighted}
          minimumDate={toDate(min)}
          maximumDate={toDate(max)}
          accentColor={colors.accent}
          themeVariant={dark ? 'dark' : 'light'}
          onValueChange={isInline ? change : pick}
          onDismiss={isInline ? undefined : close}
        />
      )}
      {/* iOS reports no tap on the highlighted day, and reports a turn of the month's wheel as a pick. */}
      {open && isInline && (
        <Button small kind="outline" label={`Use ${written(highlighted)}`} onPress={() => pick(null, highlighted)} />
      )}
    </View>
  );
}
