import { groupDigits } from '@prestart/domain';
import { useMemo, useState } from 'react';

import ScheduleRow from '../components/Alerts/ScheduleRow';
import { FilterRow, NothingHere, Page, Panel, SearchField } from '../components/common';
import PagedList from '../components/common/PagedList';
import ReadinessRow from '../components/Dashboard/ReadinessRow';
import useFleetReadiness from '../hooks/home/useFleetReadiness';
import { conditionLook, isCheckMissing } from '../utils/readiness';
import { matchingVehicles } from '../utils/search';

const conditionOf = (vehicle) => conditionLook(vehicle).label;

const NO_MATCH = {
  icon: 'search',
  tone: 'neutral',
  title: 'No vehicle matches',
  message: 'Try part of its registration or name.',
};
const NONE_MISSING = {
  icon: 'checkmark-circle',
  tone: 'success',
  title: 'No checks are missing',
  message: 'Every vehicle that is due today has had a pre-start.',
};

export default function FleetReadiness({ route, navigation }) {
  const { query, ranked } = useFleetReadiness();
  const [search, setSearch] = useState('');
  const show = route.params?.show === 'not-checked' ? 'not-checked' : 'all';
  const missing = useMemo(() => ranked.filter(isCheckMissing), [ranked]);
  const shown = show === 'all' ? ranked : missing;
  const found = useMemo(() => matchingVehicles(shown, search), [shown, search]);
  const filters = [
    { value: 'all', label: 'All' },
    { value: 'not-checked', label: `Not checked (${groupDigits(missing.length)})` },
  ];
  return (
    <Page
      scroll={false}
      header={
        <>
          <SearchField label="Search vehicles" onSearch={setSearch} />
          <FilterRow
            label="Show"
            options={filters}
            value={show}
            onChange={(to) => navigation.setParams({ show: to })}
          />
        </>
      }
    >
      <PagedList
        query={query}
        items={found}
        groupOf={conditionOf}
        renderRow={(vehicle) => <ReadinessRow vehicle={vehicle} />}
        header={
          show !== 'all' && (
            <Panel rows>
              <ScheduleRow />
            </Panel>
          )
        }
        empty={<NothingHere {...(show !== 'all' && missing.length === 0 ? NONE_MISSING : NO_MATCH)} />}
      />
    </Page>
  );
}
