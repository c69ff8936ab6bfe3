import { memberScreen } from './memberScreens';

/** @type {import('./routes').StackScreen[]} */
export const driverScreens = [
  { name: 'VehiclePicker', component: memberScreen('VehiclePicker'), title: 'Pick a vehicle' },
  { name: 'Odometer', component: memberScreen('Odometer'), path: 'reading/:vehicleId', title: 'Start reading' },
  // A wet glove on the screen's edge must not leave the check.
  {
    name: 'ChecklistRun',
    component: memberScreen('ChecklistRun'),
    title: 'Pre-start',
    options: { gestureEnabled: false },
  },
  { name: 'Outcome', component: memberScreen('Outcome'), path: 'outcome/:id' },
  { name: 'ActiveShift', component: memberScreen('ActiveShift'), path: 'shift/:id', title: 'Your shift' },
  { name: 'EndShift', component: memberScreen('EndShift'), path: 'shift/:id/end', title: 'End reading' },
  { name: 'Outbox', component: memberScreen('Outbox'), title: 'Pending items' },
];

/** @type {import('./routes').Tab[]} */
export const driverTabs = [
  {
    name: 'DriverHome',
    component: memberScreen('DriverHome'),
    path: 'home',
    label: 'Home',
    icon: 'home',
    order: 10,
    only: 'driver',
  },
  {
    name: 'MyHistory',
    component: memberScreen('MyHistory'),
    label: 'History',
    icon: 'time',
    order: 20,
    only: 'driver',
  },
  {
    name: 'DriverHome',
    component: memberScreen('DriverHome'),
    path: 'home',
    label: 'Drive',
    icon: 'truck',
    order: 30,
    only: 'admin',
  },
];
