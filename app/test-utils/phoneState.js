let inHand = new Map();

/**
 * What outlives the app on the phone in hand: its disk, keychain, permissions, signal. Fakes read their slot at each
 * call, so that a test can kill the app or pick up another phone. Every test starts with a new phone.
 */
export function phoneState(slot, initial) {
  if (!inHand.has(slot)) inHand.set(slot, initial());
  return inHand.get(slot);
}

/** The signal of the phone in hand. NetInfo's `setOnline` changes it. */
export const network = () => phoneState('network', () => ({ online: true }));

/** Picks up the phone with these slots, or a new one, and returns its slots. */
export function holdPhone(slots = new Map()) {
  inHand = slots;
  return slots;
}
