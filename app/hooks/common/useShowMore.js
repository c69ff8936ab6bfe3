import { useState } from 'react';

const STEP = 25;

/** The `first` few of a list that may be very long. `showMore` adds to them, and is null once all are shown. */
export default function useShowMore(items, first) {
  const [count, setCount] = useState(first);
  return { shown: items.slice(0, count), showMore: items.length > count ? () => setCount(count + STEP) : null };
}
