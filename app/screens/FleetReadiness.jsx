import { useMemo, useState } from 'react';

import { NothingHere, Page, PagedList, SearchField } from '../components/common';
import ReadinessRow from '../components/Dashboard/ReadinessRow';
import useReadiness from '../hooks/home/useReadiness';
import { conditionLook } from '../utils/readiness';
import { matchingVehicles } from '../utils/search';

const conditionOf = (vehicle) => conditionLook(vehicle).label;

export default function FleetReadiness() {
  const { query, ranked } = useReadiness();
  const [search, setSearch] = useState('');
  const found = useMemo(() => matchingVehicles(ranked, search), [ranked, search]);
  return (
    <Page scroll={false} header={<SearchField label="Search vehicles" onSearch={setSearch} />}>
      <PagedList
        query={query}
        items={found}
        groupOf={conditionOf}
        renderRow={(vehicle) => <ReadinessRow vehicle={vehicle} />}
        empty={
          <NothingHere
            icon="search"
            tone="neutral"
            title="No vehicle matches"
            message="Try part of its registration or name."
          />
        }
      />
    </Page>
  );
}
