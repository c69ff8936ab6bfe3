import { useSyncExternalStore } from 'react';

import { installOffer, installsByHand } from '../../services/webApp/installing';
import { isKept } from '../../services/webApp/releases';

/** How the web app can get onto the Home Screen here. `install` is there when the browser offers to do it. */
export default function useInstalling() {
  const offer = useSyncExternalStore(installOffer.subscribe, installOffer.get);
  function install() {
    installOffer.set(null);
    offer.prompt();
  }
  return {
    isSecure: isSecureContext,
    isKept: useSyncExternalStore(isKept.subscribe, isKept.get),
    byHand: installsByHand(),
    install: offer && install,
  };
}
