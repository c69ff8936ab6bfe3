import { groupDigits } from '@prestart/domain';

/** "1 fault", "1,200 faults". */
export const counted = (count, noun) => `${groupDigits(count)} ${noun}${count === 1 ? '' : 's'}`;

/** A count that fits a badge. */
export const badgeText = (count) => (count > 99 ? '99+' : String(count));
