import { groupDigits } from '@prestart/domain';
import { useMemo, useState } from 'react';

import SchedulePanel from '../components/Alerts/SchedulePanel';
import { AppText, Button, Loaded, NothingHere, Page, Row, SearchField, SwitchRow } from '../components/common';
import PagedList from '../components/common/PagedList';
import useCheckSchedule from '../hooks/alerts/useCheckSchedule';
import { matchingVehicles } from '../utils/search';

export default function CheckSchedule() {
  const { saved, fleet, schedule, vehicles, toggleDay, setTime, setDue } = useCheckSchedule();
  const [search, setSearch] = useState('');
  const found = useMemo(() => matchingVehicles(vehicles, search), [vehicles, search]);
  const dueCount = vehicles.filter((vehicle) => vehicle.check_due).length;
  const allDue = found.every((vehicle) => vehicle.check_due);
  const which = found.length < vehicles.length ? 'these' : 'all';
  return (
    <Page scroll={false}>
      <PagedList
        query={fleet}
        items={found}
        header={
          <>
            <Loaded query={saved}>
              {() => <SchedulePanel schedule={schedule} onToggleDay={toggleDay} onTime={setTime} />}
            </Loaded>
            {vehicles.length > 0 && (
              <>
                <Row wrap spread>
                  <AppText role="heading" variant="heading">
                    {`${groupDigits(dueCount)} of ${groupDigits(vehicles.length)} due a check`}
                  </AppText>
                  <Button
                    small
                    kind="tinted"
                    label={`Turn ${which} ${allDue ? 'off' : 'on'}`}
                    disabled={found.length === 0}
                    onPress={() => setDue(found, !allDue)}
                  />
                </Row>
                <SearchField label="Search vehicles" onSearch={setSearch} />
              </>
            )}
          </>
        }
        renderRow={(vehicle) => (
          <SwitchRow
            icon={vehicle.towed ? 'truck-trailer' : 'truck'}
            title={vehicle.registration}
            subtitle={vehicle.name || vehicle.type}
            value={vehicle.check_due}
            onChange={(isDue) => setDue([vehicle], isDue)}
          />
        )}
        empty={
          <NothingHere
            icon="truck"
            tone="neutral"
            title={vehicles.length > 0 ? 'No vehicle matches' : 'No vehicles yet'}
            message={vehicles.length > 0 ? 'Try part of its registration or name.' : 'Add them under Manage.'}
          />
        }
      />
    </Page>
  );
}
