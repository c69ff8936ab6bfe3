import { defaultServer } from './defaultServer';
import { newId } from './ids';
import { keyValueStore } from './keyValueStore';
import { onForegroundChange, onNetworkChange } from './network';
import { photoFiles } from './photoFiles';
import { pendingPhotos } from './photoPicker';
import { secrets } from './secrets';
import { crashReporter } from '../crash/crashReporter';
import { pointStore } from '../location/pointStore';

/** Everything that the runtime needs from the device it runs on. */
export const thisPhone = () => ({
  keyValueStore,
  secrets,
  photoFiles,
  pendingPhotos,
  pointStore,
  onNetworkChange,
  onForegroundChange,
  newId,
  defaultServer: defaultServer(),
  report: crashReporter.record,
  deviceNow: () => Date.now(),
  steadyNow: () => performance.now(),
  setTimeout: (action, ms) => setTimeout(action, ms),
  clearTimeout: (timer) => clearTimeout(timer),
});
