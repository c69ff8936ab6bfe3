import { SECOND } from '@prestart/domain';
import { useEffect, useState } from 'react';

import Loaded from './Loaded';
import Page from './Page';

const FAILURE = { offline: true, message: 'Check your connection. If that is fine, reload the page.' };

/**
 * For the web build: components in a file that is fetched just after the first screen, or sooner if one is drawn.
 * Unlike with `React.lazy`, they draw at once when the file is here, and a fetch that failed can be tried again.
 * @param {() => Promise<object>} importFile
 * @param {number} [after] how long the first screen has to itself
 * @returns {(name: string) => Function} gives the component that the file exports under a name
 */
export function loadedApart(importFile, after = SECOND) {
  let exported;
  const load = () =>
    importFile().then(
      (file) => Boolean((exported = file)),
      () => false,
    );

  setTimeout(load, after);

  return (name) =>
    function LoadedApart(props) {
      const [state, setState] = useState(exported ? 'loaded' : 'loading');
      useEffect(() => {
        if (state === 'loading') load().then((isHere) => setState(isHere ? 'loaded' : 'failed'));
      }, [state]);

      if (state === 'loaded') {
        const Component = exported[name];
        return <Component {...props} />;
      }
      return (
        <Page>
          <Loaded query={{ error: state === 'failed' ? FAILURE : null, refetch: () => setState('loading') }} />
        </Page>
      );
    };
}
