import AppText from './AppText';
import Row from './Row';

/** A label and its value on one line, or on two when they don't fit. Children stand in for a value that isn't text. */
export default function LabelledValue({ label, value, children }) {
  return (
    <Row wrap spread>
      <AppText color="muted">{label}</AppText>
      {children ?? (
        <AppText selectable variant="strong" style={{ flexShrink: 1 }}>
          {value}
        </AppText>
      )}
    </Row>
  );
}
