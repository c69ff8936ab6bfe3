import ActiveShift from '../screens/ActiveShift';
import ChecklistRun from '../screens/ChecklistRun';
import DriverHome from '../screens/DriverHome';
import EndShift from '../screens/EndShift';
import MyHistory from '../screens/MyHistory';
import Odometer from '../screens/Odometer';
import Outbox from '../screens/Outbox';
import Outcome from '../screens/Outcome';
import VehiclePicker from '../screens/VehiclePicker';

/** @type {import('./routes').StackScreen[]} */
export const driverScreens = [
  { name: 'VehiclePicker', component: VehiclePicker, title: 'Pick a vehicle' },
  { name: 'Odometer', component: Odometer, path: 'reading/:vehicleId', title: 'Start reading' },
  // A wet glove on the screen's edge must not leave the check.
  { name: 'ChecklistRun', component: ChecklistRun, title: 'Pre-start', options: { gestureEnabled: false } },
  { name: 'Outcome', component: Outcome, path: 'outcome/:id' },
  { name: 'ActiveShift', component: ActiveShift, path: 'shift/:id', title: 'Your shift' },
  { name: 'EndShift', component: EndShift, path: 'shift/:id/end', title: 'End reading' },
  { name: 'Outbox', component: Outbox, title: 'Pending items' },
];

/** @type {import('./routes').Tab[]} */
export const driverTabs = [
  { name: 'DriverHome', component: DriverHome, path: 'home', label: 'Home', icon: 'home', order: 10, only: 'driver' },
  { name: 'MyHistory', component: MyHistory, label: 'History', icon: 'time', order: 20, only: 'driver' },
  { name: 'DriverHome', component: DriverHome, path: 'home', label: 'Drive', icon: 'truck', order: 30, only: 'admin' },
];
