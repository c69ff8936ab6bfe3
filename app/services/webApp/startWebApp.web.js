import { listenForInstallOffer } from './installing';
import { keepAppInBrowser } from './releases';

export function startWebApp() {
  listenForInstallOffer();
  keepAppInBrowser();
}
