import { use, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import FieldFrame from './FieldFrame';
import Icon from './Icon';
import { InSheetContext } from './Sheet';
import SheetInput from './SheetInput';
import { SPACE, TYPE } from '../../constants/tokens';
import useTheme from '../../hooks/common/useTheme';

/** A labelled text input that holds no value of its own. `large` is for a code or a reading. */
export default function TextBox({ label, optional, hint, error, icon, trailing, large, onPage, style, ...input }) {
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const Input = use(InSheetContext) ? SheetInput : TextInput;
  return (
    <FieldFrame
      label={label}
      optional={optional}
      hint={hint}
      error={error}
      focused={focused}
      onPage={onPage}
      style={style}
    >
      {icon && <Icon name={icon} size={18} color="muted" />}
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        keyboardAppearance={dark ? 'dark' : 'light'}
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, large && styles.large, input.multiline && styles.multiline, { color: colors.text }]}
      />
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The frame shows the focus, so the browser's own ring is turned off.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: SPACE.md,
    fontSize: TYPE.heading.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  large: { fontSize: TYPE.display.fontSize, fontWeight: '700', letterSpacing: 2, fontVariant: ['tabular-nums'] },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
