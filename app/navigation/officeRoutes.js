import { memberScreen } from './memberScreens';
import { RECORD_LISTS } from '../components/RecordLists/recordLists';

const recordId = ({ params = {} }) => params.id ?? params.prestartId ?? params.shiftId;
const knownList = (list) => (Object.hasOwn(RECORD_LISTS, list) ? list : 'shifts');

/** @type {import('./routes').StackScreen[]} */
export const officeScreens = [
  { name: 'Alerts', component: memberScreen('Alerts'), title: 'Alerts' },
  { name: 'RecordDetail', component: memberScreen('RecordDetail'), path: 'record', title: 'Record', getId: recordId },
  {
    name: 'DefectDetail',
    component: memberScreen('DefectDetail'),
    path: 'defects/:id',
    title: 'Defect',
    getId: recordId,
  },
  { name: 'FleetReadiness', component: memberScreen('FleetReadiness'), title: 'Fleet readiness', adminOnly: true },
  {
    name: 'VehicleDetail',
    component: memberScreen('VehicleDetail'),
    path: 'vehicles/:id',
    title: 'Vehicle',
    adminOnly: true,
  },
];

/** @type {import('./routes').Tab[]} */
export const officeTabs = [
  {
    name: 'Dashboard',
    component: memberScreen('Dashboard'),
    label: 'Dashboard',
    icon: 'grid',
    order: 10,
    only: 'admin',
  },
  {
    name: 'Records',
    component: memberScreen('Records'),
    parse: { list: knownList },
    label: 'Records',
    icon: 'documents',
    order: 20,
    only: 'admin',
  },
];
