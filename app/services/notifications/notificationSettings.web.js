export const NOTIFICATION_SETTINGS = {
  refused: { advice: 'Allow notifications in this site’s settings, beside the browser’s address bar.' },
  unsupported: { advice: 'Browsers show notifications only for an https address. The phone app needs none.' },
};
