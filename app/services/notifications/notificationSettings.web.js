import { installsByHand } from '../webApp/installing';

function whyUnsupported() {
  if (!isSecureContext) return 'Browsers show notifications only for an https address.';
  if (installsByHand()) return 'An iPhone or iPad shows them only once Pre-Start is added to the Home Screen.';
  return 'This browser can’t show notifications.';
}

export const NOTIFICATION_SETTINGS = {
  refused: { advice: 'Allow notifications in this site’s settings, or for an installed app in the phone’s.' },
  unsupported: { advice: whyUnsupported() },
};
