const FROM_HIDDEN = 'claimed by a hidden tab';

/**
 * Two tabs would overwrite each other's queue, so the newest one takes over. A hidden one, which may have reloaded to
 * update itself, doesn't take over from a visible one.
 * @param {() => void} onLost called when another tab has taken over; this one must stop writing
 * @returns {() => void} gives up the claim
 */
export function claimWindow(onLost) {
  const channel = new BroadcastChannel('prestart-window');
  const claim = () => channel.postMessage(document.hidden ? FROM_HIDDEN : 'claimed');
  channel.onmessage = ({ data }) => (data === FROM_HIDDEN && !document.hidden ? claim() : onLost());
  claim();
  return () => channel.close();
}
