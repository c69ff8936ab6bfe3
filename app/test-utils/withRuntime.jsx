import { Provider } from 'react-redux';

import ConfirmHost from '../components/common/ConfirmHost';
import { RuntimeContext } from '../hooks/common/useRuntime';
import { thisPhone } from '../services/device/thisPhone';
import { startRuntime } from '../services/runtime';

/** Starts the real runtime before each test, for one part of a screen. Pass the result as render's options. */
export function withRuntime() {
  const options = {
    wrapper: ({ children }) => (
      <RuntimeContext value={options.runtime}>
        <Provider store={options.runtime.screenStore}>
          <ConfirmHost>{children}</ConfirmHost>
        </Provider>
      </RuntimeContext>
    ),
  };
  beforeEach(async () => {
    Object.defineProperty(options, 'runtime', { value: await startRuntime(thisPhone()), configurable: true });
  });
  afterEach(() => options.runtime.stop());
  return options;
}
