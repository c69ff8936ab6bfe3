import { parseISO } from 'date-fns';
import { createElement } from 'react';
import { TextInput } from 'react-native';

/** The calendar, as a field named "Calendar": a test picks a day by filling it with YYYY-MM-DD. */
export default function DateTimePicker({ onValueChange, minimumDate, maximumDate }) {
  const pick = (day) => {
    const date = parseISO(day);
    if (date < minimumDate || date > maximumDate) return;
    onValueChange({ nativeEvent: { timestamp: date.getTime(), utcOffset: -date.getTimezoneOffset() } }, date);
  };
  return createElement(TextInput, { 'aria-label': 'Calendar', onChangeText: pick });
}
