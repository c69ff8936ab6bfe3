import InviteForm from '../screens/InviteForm';
import JoinOrCreate from '../screens/JoinOrCreate';
import Manage from '../screens/Manage';
import NoAccess from '../screens/NoAccess';
import People from '../screens/People';
import ServerAddress from '../screens/ServerAddress';
import Settings from '../screens/Settings';
import SignIn from '../screens/SignIn';
import TemplateEditor from '../screens/TemplateEditor';
import Templates from '../screens/Templates';
import VehicleForm from '../screens/VehicleForm';
import Vehicles from '../screens/Vehicles';

/** @type {import('./routes').StackScreen[]} */
export const setupScreens = [
  { name: 'SignIn', component: SignIn, statuses: ['signedOut'] },
  { name: 'NoAccess', component: NoAccess, statuses: ['noAccess'] },
  { name: 'JoinOrCreate', component: JoinOrCreate, title: 'Join or create', statuses: ['newcomer', 'member'] },
  { name: 'ServerAddress', component: ServerAddress, title: 'Server', statuses: ['signedOut', 'member'] },
  { name: 'Vehicles', component: Vehicles, title: 'Vehicles', adminOnly: true },
  { name: 'VehicleForm', component: VehicleForm, title: 'Vehicle', adminOnly: true },
  { name: 'Templates', component: Templates, title: 'Checklists', adminOnly: true },
  { name: 'TemplateEditor', component: TemplateEditor, title: 'Checklist', adminOnly: true },
  { name: 'People', component: People, title: 'People', adminOnly: true },
  { name: 'InviteForm', component: InviteForm, title: 'Invite someone', adminOnly: true },
];

/** @type {import('./routes').Tab[]} */
export const setupTabs = [
  { name: 'Manage', component: Manage, label: 'Manage', icon: 'construct', order: 40, only: 'admin' },
  { name: 'Settings', component: Settings, label: 'Settings', icon: 'settings', order: 50 },
];
