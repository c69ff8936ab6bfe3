import { inspecting, trailerChangeTour, trailerOfficeTour } from './trailerTour.js';
import { beginCheck, describeFault, driverPhone, fail, pass } from '../driving.js';
import { beginWithTrailers, fleetWithTrailers, passTrailer } from '../trailers.js';

const ITEMS = [
  { section: 'Walk-around', label: 'Tyres and wheel nuts', hint: 'No cuts, bulges or missing nuts.', allow_na: true },
  { section: 'Walk-around', label: 'Mirrors' },
  { section: 'Walk-around', label: 'Lights' },
  { section: 'In the cab', label: 'Brakes' },
];

async function truckTour(world, options, inspect) {
  const fleet = await world.api.fleet({ items: ITEMS });
  const faults = {
    Mirrors: { severity: 'minor', description: 'Left mirror cracked' },
    Lights: { severity: 'major', description: 'Tail lamp out' },
  };
  const { defects, shift } = await world.api.prestart(fleet, { faults });
  await world.api.endShift(fleet.driver, shift);
  const lamp = defects.find(({ severity }) => severity === 'major');
  await fleet.owner.patch(`/defects/${lamp.id}`, { status: 'resolved', resolution_note: 'New globe' });

  const phone = await driverPhone(world, fleet.driver, options);
  const at = inspecting(phone, inspect);
  await at('Resolved by Olive Park', 'Home');
  await phone.tap('Start pre-start');
  await at('Your last vehicle', 'Vehicle picker');
  await phone.tap('ABC123');
  await phone.fill('Odometer', 1000);
  await at('Check the reading', 'Odometer');
  await phone.tap('Continue');
  await at('Known fault', 'Checklist');
  await phone.tap('Tyres and wheel nuts: Fail');
  await describeFault(phone, { severity: 'Major', description: 'Deep cut in the rear left tyre', photos: 1 });
  await at('Save fault', 'Fault sheet');
  await phone.tap('Save fault');
  await phone.tap('Mirrors: Still there');
  await pass(phone, 'Lights');
  await at('75%', 'Checklist with faults');
  await phone.back();
  await at('Discard draft', 'Home with a draft');
  await phone.tap('Resume pre-start');
  await phone.tap('Next section');
  await pass(phone, 'Brakes');
  await at('2 faults to report', 'Declaration');
  await phone.goOffline();
  await phone.tap('Submit');
  await at('Started on this phone', 'Outcome');
  await phone.tap('Done');
  await at('End shift', 'Home on shift');
  await phone.tap(/^\d pending$/);
  await at('Send now', 'Pending items');
  await phone.back();
  await phone.tap('Open shift');
  await at('Start odometer', 'Active shift');
  await phone.tap('End shift');
  await phone.fill('End odometer', 900);
  await phone.tap('End shift');
  await at(/^End odometer must be/, 'End shift');
  await phone.fill('End odometer', 1200);
  await phone.tap('End shift');
  await at('End shift now', 'Confirmation');
  await phone.tap('End shift now');
  await phone.tap('History');
  await at('Today', 'History');
  await phone.tap('Home');
  await beginCheck(phone, { odometer: 1200 });
  await fail(phone, 'Tyres and wheel nuts', { severity: 'Critical', description: 'Flat' });
  await at('Report now', 'Checklist with a Critical');
  await phone.tap('Report now');
  await at(/^Do not drive/, 'Unfit');
}

const MEASURED = [
  { label: 'Tread depth', hint: 'The shallowest groove.', kind: 'number', unit: 'mm', min: 1.5, min_severity: 'major' },
  { label: 'Load restraint', photo_required: true, allow_na: true },
  { label: 'Mirrors' },
];

async function combinationTour(world, options, inspect) {
  const fleet = await fleetWithTrailers(world.api);
  const faults = { Mirrors: { severity: 'minor', description: 'Left mirror cracked' } };
  await world.api.prestart(fleet, { faults, shift: false });
  const items = MEASURED.map((item) => ({
    ...item,
    key: fleet.template.items.find(({ label }) => label === item.label)?.key,
  }));
  await world.api.template(fleet.owner, { name: 'Truck check', vehicle_type: 'Truck', items });

  const phone = await driverPhone(world, fleet.driver, options);
  const at = inspecting(phone, inspect);
  await at('Report a fault', 'Home');
  await phone.tap('Report a fault');
  await at('Which vehicle?', 'Vehicle for a fault');
  await phone.tap('ABC123');
  await at('A new fault', 'Yard fault');
  await phone.tap('Close');

  await beginWithTrailers(phone, 'TRL1', 'TRL2');
  await phone.fill('Tread depth: Reading', '1,200');
  await at('Passes at 1.5 mm or more', 'Reading');
  await phone.tap('Tread depth: Enter');
  await at(/^Which do you mean/, 'Ambiguous reading');
  await phone.tap('1.2 mm');
  await phone.tap('Major');
  await at(/at least Major/, 'Failed reading');
  await phone.tap('Save fault');
  await pass(phone, 'Load restraint');
  await at('Add a photo to finish this item.', 'Required photo');
  await phone.pickPhoto('Load restraint: Take photo');
  await phone.see('Photo 1');
  await phone.tap('Mirrors: Add a note');
  await phone.fill('Note', 'Glass looks new');
  await at('Done', 'Note');
  await phone.tap('Done');
  await pass(phone, 'Mirrors');
  await at('Pass anyway', 'Pass on a known fault');
  await phone.tap('Pass anyway');
  await phone.back();
  await phone.tap('Discard draft');
  await at('Send 1 fault', 'Abandoning');
  await phone.tap('Close');
  await phone.tap('Resume pre-start');

  await phone.tap('Next section');
  await at('Trailer TRL1', 'Trailer');
  await fail(phone, 'Air lines', { severity: 'Critical', description: 'Split hose' });
  await at('Do not tow TRL1.', 'Unfit trailer');
  await phone.tap('Leave behind', { index: 1 });
  await at('Do not tow TRL1', 'Trailer left behind');
  await passTrailer(phone);
  await at('1 fault to report, 1 known fault still open', 'Combined declaration');
  await phone.tap('Submit');
  await at('Shift started', 'Combined outcome');
  await phone.tap('Done');
  await phone.tap('Report a fault');
  await at('Which vehicle is it on?', 'Which unit');
}

/** Between them they take a driver through every screen and sheet, calling `inspect(phone, name)` on each. */
export const DRIVER_TOURS = {
  'a change of trailers': trailerChangeTour,
  'the office that follows trailers': trailerOfficeTour,
  'a truck': truckTour,
  'a combination': combinationTour,
};
