import { useEffect, useRef } from 'react';

/** A Page's `scrollRef`, which takes it back to its top when `news` changes, since what is new appears there. */
export default function useTopOnChange(news) {
  const scroller = useRef(null);
  useEffect(() => void scroller.current?.scrollTo({ y: 0, animated: false }), [news]);
  return scroller;
}
