import { loadedApart } from '../../components/common/loadedApart';

const importScreens = () => import('./screens');

/** The sheet comes with the screens, so that losing signal can't leave a checklist on which no fault can be reported. */
async function importWithSheet() {
  const [screens] = await Promise.all([importScreens(), import('../../components/common/gestureViews/views')]);
  return screens;
}

// One file for drivers and admins, since the export would make the first screen wait for whatever two files share.
// Once the service worker holds every file, Home need not wait for the sheet.
export const memberScreen = navigator.serviceWorker?.controller
  ? loadedApart(importScreens, 0)
  : loadedApart(importWithSheet);
