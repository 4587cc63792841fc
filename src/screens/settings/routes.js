import { ConstraintsScreen } from './ConstraintsScreen';
import { OrganisationSettingsScreen } from './OrganisationSettingsScreen';
import { SettingsScreen } from './SettingsScreen';
import { SitesScreen } from './sites/SitesScreen';

export const settingsRoutes = [
  { name: 'Settings', component: SettingsScreen, minimumRole: 'worker' },
  { name: 'Constraints', component: ConstraintsScreen, minimumRole: 'supervisor' },
  { name: 'OrganisationSettings', component: OrganisationSettingsScreen, minimumRole: 'manager' },
  { name: 'Sites', component: SitesScreen, minimumRole: 'manager' },
];
