import { Button, ListRow, NothingHere, Page, Pill, SearchField } from '../components/common';
import PagedList from '../components/common/PagedList';
import useVehicleList from '../hooks/vehicles/useVehicleList';
import { conditionLook } from '../utils/readiness';

const SEARCH_FROM = 6;

const groupOf = (vehicle) => (vehicle.archived ? 'Archived' : 'Active');

function iconOf({ archived, towed }) {
  if (archived) return 'archive-outline';
  return towed ? 'truck-trailer' : 'truck';
}

export default function Vehicles({ navigation }) {
  const { query, vehicles, total, setSearch, lacksChecklist } = useVehicleList();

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
      footer={<Button icon="add" label="Add vehicle" onPress={() => navigation.navigate('VehicleForm')} />}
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
