import { Pill } from '../common';

/** Pills for the looks from recordMarks.js, to go in a Row. */
export default function Marks({ marks }) {
  return marks.map((mark) => <Pill key={mark.label} {...mark} />);
}
