import { loadedApart } from '../../components/common/loadedApart';

/** The sheet comes with the screens, so that losing signal can't leave a checklist on which no fault can be reported. */
async function importScreens() {
  const [screens] = await Promise.all([import('./screens'), import('../../components/common/gestureViews/views')]);
  return screens;
}

// One file for drivers and admins, since the export would make the first screen wait for whatever two files share.
export const memberScreen = loadedApart(importScreens);
