import { useState } from 'react';

import { Loaded, NothingHere, Page, Panel } from '../common';

/**
 * Calls `children(record)` with the record as it was first found in a list that `query` loads, so that a reload in the
 * background never replaces what is being edited.
 */
export default function LoadedOnce({ query, record, missing, children }) {
  const [first, setFirst] = useState(record);
  if (record && !first) setFirst(record);
  if (first) return children(first);
  return (
    <Page>
      <Loaded query={query.isFetching ? {} : query}>
        {() => (
          <Panel rows>
            <NothingHere icon="search" tone="neutral" {...missing} />
          </Panel>
        )}
      </Loaded>
    </Page>
  );
}
