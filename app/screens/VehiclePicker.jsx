import { NothingHere, Page, SearchField } from '../components/common';
import PagedList from '../components/common/PagedList';
import LastCombination from '../components/VehiclePicker/LastCombination';
import LastUpdated from '../components/VehiclePicker/LastUpdated';
import VehicleChoice from '../components/VehiclePicker/VehicleChoice';
import useVehiclePicker from '../hooks/vehicles/useVehiclePicker';

const NO_MATCH = { icon: 'search', title: 'No vehicle matches', message: 'Try part of its registration or name.' };
const ONLY_TRAILERS = {
  icon: 'truck-trailer',
  title: 'Pick the truck first',
  message: 'You add its trailers on the next screen.',
};
const NO_VEHICLES = { icon: 'truck', title: 'No vehicles yet', message: 'An admin adds them under Manage.' };

export default function VehiclePicker({ navigation }) {
  const { fleet, vehicles, lastId, combination, foundOnlyTrailers, isSearching, setSearch } = useVehiclePicker();
  const groupOf = ({ id }) => (id === lastId ? 'Your last vehicle' : 'Other vehicles');
  const pickCombination = () =>
    navigation.navigate('Odometer', {
      vehicleId: combination.vehicle.id,
      trailers: combination.trailers.map(({ id }) => id).join(),
    });
  const nothing = isSearching ? NO_MATCH : NO_VEHICLES;
  return (
    <Page scroll={false} header={<SearchField label="Search vehicles" onSearch={setSearch} />}>
      <PagedList
        query={fleet}
        items={vehicles}
        groupOf={vehicles.some(({ id }) => id === lastId) ? groupOf : undefined}
        header={combination && <LastCombination {...combination} onPress={pickCombination} />}
        renderRow={(vehicle) => (
          <VehicleChoice vehicle={vehicle} onPress={() => navigation.navigate('Odometer', { vehicleId: vehicle.id })} />
        )}
        empty={<NothingHere {...(foundOnlyTrailers ? ONLY_TRAILERS : nothing)} />}
        footer={<LastUpdated />}
      />
    </Page>
  );
}
