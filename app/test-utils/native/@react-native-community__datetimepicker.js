import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import { useRef } from 'react';
import { Platform, TextInput } from 'react-native';

/** The calendar, as a field named "Calendar": a test picks a day by filling it with YYYY-MM-DD. */
export default function DateTimePicker({ value, onValueChange, minimumDate, maximumDate }) {
  // Picked on blur, the last event of a fill, since a pick closes the calendar.
  const typed = useRef('');
  const pick = (day) => {
    const date = parseISO(day);
    if (date < minimumDate || date > maximumDate) return;
    // iOS reports only a change of value.
    if (Platform.OS === 'ios' && isSameDay(date, value)) return;
    onValueChange({ nativeEvent: { timestamp: date.getTime(), utcOffset: -date.getTimezoneOffset() } }, date);
  };
  return (
    <TextInput aria-label="Calendar" onChangeText={(day) => (typed.current = day)} onBlur={() => pick(typed.current)} />
  );
}
