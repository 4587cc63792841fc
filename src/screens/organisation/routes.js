import { CreateOrganisationScreen } from './CreateOrganisationScreen';
import { SwitchOrganisationScreen } from './SwitchOrganisationScreen';

export const organisationRoutes = [
  { name: 'SwitchOrganisation', component: SwitchOrganisationScreen, minimumRole: 'worker' },
  { name: 'CreateOrganisation', component: CreateOrganisationScreen, minimumRole: 'worker' },
];
