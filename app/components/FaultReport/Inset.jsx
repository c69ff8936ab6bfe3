import { CORNER, SPACE } from '../../constants/tokens';
import useTheme from '../../hooks/common/useTheme';
import { Stack } from '../common';

/** A tinted block inside an item's card. */
export default function Inset({ tone, children }) {
  const { tint, border } = useTheme().tones[tone];
  const look = { backgroundColor: tint, borderColor: border, borderWidth: 1, borderRadius: CORNER.lg };
  return <Stack style={[look, { padding: SPACE.md }]}>{children}</Stack>;
}
