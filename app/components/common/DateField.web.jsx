import FieldFrame from './FieldFrame';
import { TYPE } from '../../constants/tokens';
import useTheme from '../../hooks/common/useTheme';

/** A calendar day as YYYY-MM-DD, or null, in the browser's own date input. */
export default function DateField({ label, value, onChange, min, max, error }) {
  const { colors, dark } = useTheme();
  return (
    <FieldFrame label={label} error={error}>
      <input
        type="date"
        aria-label={label}
        value={value ?? ''}
        min={min ?? undefined}
        max={max ?? undefined}
        onChange={(event) => onChange(event.target.value || null)}
        style={{
          flex: 1,
          minWidth: 0,
          alignSelf: 'stretch',
          border: 0,
          background: 'none',
          color: colors.text,
          colorScheme: dark ? 'dark' : 'light',
          font: `${TYPE.heading.fontSize}px system-ui, sans-serif`,
        }}
      />
    </FieldFrame>
  );
}
