/**
 * Two tabs would overwrite each other's queue, so the newest one takes over.
 * @param {() => void} onLost called when another tab has taken over; this one must stop writing
 * @returns {() => void} gives up the claim
 */
export function claimWindow(onLost) {
  const channel = new BroadcastChannel('prestart-window');
  channel.onmessage = onLost;
  channel.postMessage('claimed');
  return () => channel.close();
}
