import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectIsHeld } from '../../redux/screenHold';

const DOUBLE_TAP_MS = 500;

let onTap = null;

/** Tells the shield where a press landed. One from a keyboard or a screen reader has no place. */
export function noteTap({ pageX, pageY } = {}) {
  if (pageX > 0) onTap?.({ x: pageX, y: pageY });
}

/** `isHeld` while a save holds the screen, and `lastTap` for as long as a second tap there would be a double tap. */
export default function useTapShield() {
  const [lastTap, setLastTap] = useState(null);
  useEffect(() => {
    let timer;
    onTap = (place) => {
      setLastTap(place);
      clearTimeout(timer);
      timer = setTimeout(() => setLastTap(null), DOUBLE_TAP_MS);
    };
    return () => {
      onTap = null;
      clearTimeout(timer);
    };
  }, []);
  return { isHeld: useSelector(selectIsHeld), lastTap };
}
