import { Button, ListRow, NothingHere, Page, Pill, Row, SearchField } from '../components/common';
import PagedList from '../components/common/PagedList';
import ImportButton from '../components/Import/ImportButton';
import { VEHICLE_IMPORT } from '../components/Import/importKinds';
import useVehicles from '../hooks/vehicles/useVehicles';
import { conditionLook } from '../utils/readiness';

const SEARCH_FROM = 6;

const groupOf = (vehicle) => (vehicle.archived ? 'Archived' : 'Active');

function iconOf({ archived, towed }) {
  if (archived) return 'archive-outline';
  return towed ? 'truck-trailer' : 'truck';
}

export default function Vehicles({ navigation }) {
  const { query, vehicles, total, setSearch, lacksChecklist } = useVehicles();

  const renderRow = (vehicle) => (
    <ListRow
      icon={iconOf(vehicle)}
      title={vehicle.registration}
      subtitle={[vehicle.name, vehicle.type].filter(Boolean).join(' · ')}
      trailing={!vehicle.archived && <Pill {...conditionLook(vehicle)} />}
      chevron={false}
      onPress={() => navigation.navigate('VehicleForm', { id: vehicle.id })}
    >
      {!vehicle.archived && lacksChecklist(vehicle) && (
        <Pill tone="warning" icon="clipboard-outline" label="No checklist" />
      )}
    </ListRow>
  );

  return (
    <Page
      scroll={false}
      header={total >= SEARCH_FROM && <SearchField label="Search vehicles" onSearch={setSearch} />}
      footer={
        <Row wrap>
          <ImportButton kind={VEHICLE_IMPORT} />
          <Button
            icon="add"
            label="Add vehicle"
            style={{ flexGrow: 1 }}
            onPress={() => navigation.navigate('VehicleForm')}
          />
        </Row>
      }
    >
      <PagedList
        query={query}
        items={vehicles}
        groupOf={groupOf}
        renderRow={renderRow}
        empty={
          total > 0 ? (
            <NothingHere
              icon="search"
              title="No vehicle matches"
              message="Try part of its registration, name or type."
            />
          ) : (
            <NothingHere
              icon="truck"
              title="No vehicles yet"
              message="Add each truck, van, trailer or forklift that gets a pre-start."
            />
          )
        }
      />
    </Page>
  );
}
