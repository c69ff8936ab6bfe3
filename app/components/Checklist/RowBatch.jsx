import { Stack } from '../common';

/** A few neighbouring rows. The web twin skips those that are off screen. */
export default function RowBatch({ children }) {
  return <Stack>{children}</Stack>;
}
