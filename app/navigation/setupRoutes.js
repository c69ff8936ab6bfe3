import { memberScreen } from './memberScreens';
import SignIn from '../screens/SignIn';

/** @type {import('./routes').StackScreen[]} */
export const setupScreens = [
  { name: 'SignIn', component: SignIn, statuses: ['signedOut'] },
  { name: 'NoAccess', component: memberScreen('NoAccess'), statuses: ['noAccess'] },
  {
    name: 'JoinOrCreate',
    component: memberScreen('JoinOrCreate'),
    title: 'Join or create',
    statuses: ['newcomer', 'member'],
  },
  {
    name: 'ServerAddress',
    component: memberScreen('ServerAddress'),
    title: 'Server',
    statuses: ['signedOut', 'member'],
  },
  { name: 'Vehicles', component: memberScreen('Vehicles'), title: 'Vehicles', adminOnly: true },
  { name: 'VehicleForm', component: memberScreen('VehicleForm'), title: 'Vehicle', adminOnly: true },
  { name: 'Templates', component: memberScreen('Templates'), title: 'Checklists', adminOnly: true },
  { name: 'TemplateEditor', component: memberScreen('TemplateEditor'), title: 'Checklist', adminOnly: true },
  { name: 'CheckSchedule', component: memberScreen('CheckSchedule'), title: 'Checks due', adminOnly: true },
  { name: 'People', component: memberScreen('People'), title: 'People', adminOnly: true },
  { name: 'InviteForm', component: memberScreen('InviteForm'), title: 'Invite someone', adminOnly: true },
];

/** @type {import('./routes').Tab[]} */
export const setupTabs = [
  { name: 'Manage', component: memberScreen('Manage'), label: 'Manage', icon: 'construct', order: 40, only: 'admin' },
  { name: 'Settings', component: memberScreen('Settings'), label: 'Settings', icon: 'settings', order: 50 },
];
