import { RECORD_LISTS } from '../components/RecordLists/recordLists';
import Alerts from '../screens/Alerts';
import Dashboard from '../screens/Dashboard';
import DefectDetail from '../screens/DefectDetail';
import FleetReadiness from '../screens/FleetReadiness';
import RecordDetail from '../screens/RecordDetail';
import Records from '../screens/Records';
import VehicleDetail from '../screens/VehicleDetail';

const recordId = ({ params = {} }) => params.id ?? params.prestartId ?? params.shiftId;
const knownList = (list) => (Object.hasOwn(RECORD_LISTS, list) ? list : 'shifts');

/** @type {import('./routes').StackScreen[]} */
export const officeScreens = [
  { name: 'Alerts', component: Alerts, title: 'Alerts' },
  { name: 'RecordDetail', component: RecordDetail, path: 'record', title: 'Record', getId: recordId },
  { name: 'DefectDetail', component: DefectDetail, path: 'defects/:id', title: 'Defect', getId: recordId },
  { name: 'FleetReadiness', component: FleetReadiness, title: 'Fleet readiness', adminOnly: true },
  { name: 'VehicleDetail', component: VehicleDetail, path: 'vehicles/:id', title: 'Vehicle', adminOnly: true },
];

/** @type {import('./routes').Tab[]} */
export const officeTabs = [
  { name: 'Dashboard', component: Dashboard, label: 'Dashboard', icon: 'grid', order: 10, only: 'admin' },
  {
    name: 'Records',
    component: Records,
    parse: { list: knownList },
    label: 'Records',
    icon: 'documents',
    order: 20,
    only: 'admin',
  },
];
