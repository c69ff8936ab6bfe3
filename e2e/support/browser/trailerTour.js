import { driverPhone, ITEMS, pass } from '../driving.js';
import { BRAKES, officePhone, openList } from '../office.js';
import { fleetWithTrailers, passTrailer, startTowing } from '../trailers.js';

/** Sam last towed TRL1 and TRL2. Since then TRL2 has been found unfit, and Kim has taken TRL4. */
async function arrange({ api }) {
  const fleet = await fleetWithTrailers(api);
  const { owner, driver, trailers } = fleet;
  await owner.patch(`/vehicles/${fleet.vehicle.id}`, { meter: 'km' });
  await api.endShift(driver, await startTowing(api, fleet, trailers.slice(0, 2)));
  const kim = await api.member(owner, { name: 'Kim Ray' });
  const unfit = { driver: kim, vehicle: trailers[1], template: fleet.trailerTemplate };
  await api.prestart(unfit, { shift: false, odometer: null, faults: { 'Air lines': BRAKES.Brakes } });
  const taken = await api.vehicle(owner, { registration: 'TRL4', name: 'Drop deck', type: 'Trailer', towed: true });
  await startTowing(api, { ...fleet, driver: kim, vehicle: await api.vehicle(owner, { registration: 'XYZ789' }) }, [
    taken,
  ]);
  return fleet;
}

export const inspecting = (phone, inspect) => async (text, name) => {
  await phone.see(text);
  await inspect(phone, name);
};

/** Takes a driver through picking and changing trailers and correcting a reading, calling `inspect` on each screen. */
export async function trailerChangeTour(world, options, inspect) {
  const phone = await driverPhone(world, (await arrange(world)).driver, options);
  const at = inspecting(phone, inspect);
  await at('Start pre-start', 'Home');
  await phone.tap('Start pre-start');
  await at('Same as your last shift', 'Picker with a combination');
  await phone.tap(/^Last combination/);
  await phone.fill('Odometer', 11_000);
  await at(/^Left behind/, 'Reading with trailers');
  await phone.tap('Add trailer');
  await at(/behind XYZ789/, 'Trailer sheet');
  await phone.tap('Close');
  await phone.tap('Continue');
  await pass(phone, ...ITEMS);
  await phone.tap('Next section');
  await passTrailer(phone);
  await phone.tap('Submit');
  await phone.tap('Done');
  await at('Swap', 'Home with a trailer');
  await phone.tap('Add trailer');
  await phone.tap(/^Trailer · TRL4/);
  await passTrailer(phone);
  await phone.tap('Submit');
  await at(/TRL4 is not on your shift/, 'Trailer refused');
  await phone.tap('Done');
  await phone.tap('Open shift');
  await at(/^Checked, not attached/, 'Shift with trailers');
  await phone.tap('End shift');
  await phone.fill('End odometer', 1300);
  await phone.tap('End shift');
  await phone.tap('Correct the start reading');
  await at('Save correction', 'Start correction');
}

/** The office's side of the same. */
export async function trailerOfficeTour(world, options, inspect) {
  const phone = await officePhone(world, (await arrange(world)).owner, options);
  const at = inspecting(phone, inspect);
  await at(/XYZ789 \+ TRL4/, 'Home');
  await openList(phone, 'Shifts');
  await at('ABC123 + TRL1 + TRL2', 'Shifts with trailers');
  await phone.tap(/^Shift · ABC123/);
  await phone.tap('Correct a reading');
  await at('Save correction', 'Correction sheet');
  await phone.tap('Close');
  await phone.back();
  await phone.tap('Manage');
  await phone.tap(/^Vehicles/);
  await phone.tap('Add vehicle');
  await at('Towed', 'Vehicle form');
}
