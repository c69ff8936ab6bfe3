import { NothingHere, Page, PagedList, SearchField } from '../components/common';
import LastUpdated from '../components/VehiclePicker/LastUpdated';
import VehicleChoice from '../components/VehiclePicker/VehicleChoice';
import useVehiclePicker from '../hooks/vehicles/useVehiclePicker';

const NO_MATCH = { icon: 'search', title: 'No vehicle matches', message: 'Try part of its registration or name.' };
const NO_VEHICLES = { icon: 'truck', title: 'No vehicles yet', message: 'An admin adds them under Manage.' };

export default function VehiclePicker({ navigation }) {
  const { fleet, vehicles, lastId, isSearching, setSearch } = useVehiclePicker();
  const groupOf = ({ id }) => (id === lastId ? 'Your last vehicle' : 'Other vehicles');
  return (
    <Page scroll={false} header={<SearchField label="Search vehicles" onSearch={setSearch} />}>
      <PagedList
        query={fleet}
        items={vehicles}
        groupOf={vehicles.some(({ id }) => id === lastId) ? groupOf : undefined}
        renderRow={(vehicle) => (
          <VehicleChoice vehicle={vehicle} onPress={() => navigation.navigate('Odometer', { vehicleId: vehicle.id })} />
        )}
        empty={<NothingHere {...(isSearching ? NO_MATCH : NO_VEHICLES)} />}
        footer={<LastUpdated />}
      />
    </Page>
  );
}
