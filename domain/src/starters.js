import { itemFields } from './items.js';

// Checklists for a new company to start from. They are common practice in our own words, and claim no regulator's
// approval. An item is [label, what to look for], and then any of its other fields.

const IF_FITTED = { allow_na: true };
const NOT_MINOR = { min_severity: 'major' };
const CRITICAL = { min_severity: 'critical' };
const WITH_PHOTO = { photo_required: true };

const TYRES = ['Tyres', 'Inflated, with good tread and no cuts, bulges or exposed cord.'];
const WHEEL_NUTS = [
  'Wheels and wheel nuts',
  'No cracked rims, missing nuts, rust trails or moved indicators.',
  NOT_MINOR,
];
const LIGHTS = ['Lights and reflectors', 'Head, tail, brake, indicator and marker lights work, and lenses are clean.'];
const LEAKS = ['Leaks', 'No fresh oil, fuel, coolant or brake fluid on the ground or underneath.'];
const FLUIDS = ['Fluid levels', 'Engine oil, coolant and washer fluid are between their marks.'];
const BODY = [
  'Body and number plates',
  'Panels, guards and mudflaps are secure, with no sharp edges. Plates can be read.',
];
const GLASS = ['Glass and mirrors', 'Clean and adjusted, with no crack in your line of sight.'];
const WIPERS = ['Wipers and washers', 'Blades clear the glass without streaks, and the washers spray.'];
const BELTS = ['Seats and seat belts', 'Seats lock in place. Belts are not frayed, and latch and retract.'];
const HORN = ['Horn', 'Sounds clearly, and so does the reversing alarm if there is one.'];
const LAMPS = ['Warning lamps and gauges', 'Lamps light with the key and go out once running. Gauges read normal.'];
const STEERING = ['Steering', 'Turns smoothly both ways, with no knocking or extra free play.', NOT_MINOR];
const BRAKES = ['Brakes', 'The pedal is firm, and the vehicle stops straight at walking pace.', CRITICAL];
const PARK_BRAKE = ['Park brake', 'Holds the vehicle against a gentle pull, and releases fully.', NOT_MINOR];
const AIR = [
  'Air system',
  'Pressure builds, the low-air warning stops, and nothing hisses with the brakes on.',
  NOT_MINOR,
];
const AIR_PRESSURE = [
  'Air pressure',
  'Read the lower gauge once the compressor has cut out.',
  { kind: 'number', unit: 'kPa', min: 650, max: 850 },
  NOT_MINOR,
  IF_FITTED,
];
const TREAD = [
  'Tread depth',
  'Measure the most worn tyre, in a main groove.',
  { kind: 'number', unit: 'mm', min: 1.5 },
  NOT_MINOR,
];
const RESTRAINT = ['Load restraint', 'The load cannot shift. Straps, chains and anchor points are sound.', IF_FITTED];
const EMERGENCY = ['Emergency gear', 'A charged extinguisher, warning triangles and a first aid kit are on board.'];

function starter(vehicleType, name, sections) {
  const items = Object.entries(sections).flatMap(([section, lines]) =>
    lines.map(([label, hint, ...more]) => itemFields(Object.assign({ section, label, hint }, ...more))),
  );
  return { name, vehicle_type: vehicleType, items };
}

/** Each is a body for `POST /templates`, in the order that a driver walks round the vehicle. */
export const STARTER_CHECKLISTS = Object.freeze([
  starter('Truck', 'Heavy truck pre-start', {
    'Walk-around': [LEAKS, FLUIDS, TYRES, WHEEL_NUTS, LIGHTS, BODY],
    'Coupling and load': [
      [
        'Couplings',
        'The turntable or tow hitch is locked, with its safety catch in and no cracks.',
        IF_FITTED,
        NOT_MINOR,
      ],
      ['Trailer lines', 'Air and electrical lines are connected, and not chafed or stretched.', IF_FITTED],
      RESTRAINT,
    ],
    'In the cab': [GLASS, WIPERS, BELTS, HORN, EMERGENCY],
    'Engine running': [LAMPS, AIR, AIR_PRESSURE, STEERING, BRAKES, PARK_BRAKE],
  }),
  starter('Van', 'Van pre-start', {
    'Walk-around': [LEAKS, FLUIDS, TYRES, WHEEL_NUTS, LIGHTS, BODY],
    'Doors and load': [
      ['Doors and cargo barrier', 'Every door latches, and any barrier is firmly fixed.'],
      RESTRAINT,
      ['Tow coupling', 'The tow bar is tight, and any trailer is locked on with its chains.', IF_FITTED],
    ],
    'In the cab': [GLASS, WIPERS, BELTS, HORN, EMERGENCY],
    'Engine running': [LAMPS, STEERING, BRAKES, PARK_BRAKE],
  }),
  starter('Trailer', 'Trailer pre-start', {
    Coupling: [
      ['Kingpin or drawbar', 'Not bent, cracked or worn. Locked in, and holds in a tug test.', CRITICAL, WITH_PHOTO],
      ['Air and electrical lines', 'Connected and supported, with no chafing, kinks or hissing.'],
      ['Landing legs', 'Fully raised with the handle stowed, and not bent.'],
      ['Safety chains', 'Attached, clear of the ground, with no stretched links.', IF_FITTED],
    ],
    'Walk-around': [
      TYRES,
      TREAD,
      WHEEL_NUTS,
      ['Suspension and hubs', 'Sits level, with no broken springs, flat air bags or oil leaking at the hubs.'],
      ['Lights and reflectors', 'Tail, brake, indicator and marker lights work, and lenses are clean.'],
      BODY,
    ],
    'Load and brakes': [
      ['Doors, gates and curtains', 'Closed and latched, with no tears or missing pins.', IF_FITTED],
      RESTRAINT,
      ['Trailer brakes', 'Apply and release on every axle, and the park brake holds.', CRITICAL],
    ],
  }),
  starter('Bus', 'Bus pre-start', {
    'Walk-around': [LEAKS, FLUIDS, TYRES, WHEEL_NUTS, LIGHTS, BODY],
    'Passenger area': [
      ['Passenger doors', 'Open and close fully, and reopen when something is in the way.'],
      ['Emergency exits', 'Marked and unblocked, with every hammer or release in place.'],
      ['Steps, floor and handrails', 'Dry, lit and firm, with nothing to trip on.'],
      ['Wheelchair lift or ramp', 'Goes out and stows fully, and the wheelchair restraints are there.', IF_FITTED],
      BELTS,
      EMERGENCY,
    ],
    'Driver’s seat': [GLASS, WIPERS, HORN],
    'Engine running': [LAMPS, [...AIR, IF_FITTED], AIR_PRESSURE, STEERING, BRAKES, PARK_BRAKE],
  }),
  starter('Forklift', 'Forklift pre-start', {
    'Walk-around': [
      ['Forks', 'Level, with no cracks at the heel or bent tips. Locking pins are in.', NOT_MINOR],
      ['Mast', 'No cracked welds or damaged rollers, and the load backrest is secure.'],
      ['Lift chains', 'Oiled and evenly tensioned, with no rust or cracked links. Look, don’t touch.', NOT_MINOR],
      ['Hydraulics', 'No weeping hoses or rams, and the oil is at its mark.'],
      ['Overhead guard', 'Firmly fixed, with no bends or cracks.'],
      ['Tyres and wheel nuts', 'No chunks missing or splits, and every nut is there.'],
      ['Battery or fuel', 'The battery or gas bottle is clamped in, with sound leads and no leak or smell.'],
      ['Load plate', 'Can be read, and matches any attachment that is fitted.'],
    ],
    'In the seat': [BELTS, HORN, ['Lights and beacon', 'Work lights and the beacon come on.', IF_FITTED], LAMPS],
    Running: [
      ['Lift, tilt and side shift', 'Move smoothly through their full travel, and do not drift.'],
      STEERING,
      BRAKES,
      PARK_BRAKE,
    ],
  }),
]);
