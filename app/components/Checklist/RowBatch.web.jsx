import { useState } from 'react';

import { Stack } from '../common';

/**
 * A browser searches every row for the one under a tap, unless it may skip those off screen. A batch is measured
 * before it is skipped, so that scrolling to a far item still lands on it.
 */
export default function RowBatch({ children }) {
  const [height, setHeight] = useState(0);
  return (
    <Stack
      onLayout={({ nativeEvent }) => setHeight((first) => first || nativeEvent.layout.height)}
      style={height > 0 && { contentVisibility: 'auto', containIntrinsicHeight: `auto ${height}px` }}
    >
      {children}
    </Stack>
  );
}
