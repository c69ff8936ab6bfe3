import useFleet from './useFleet';

/** One active vehicle as this phone knows it, or undefined. */
export default function useVehicle(id) {
  return useFleet().data?.vehicles.find((vehicle) => vehicle.id === id);
}
