import { AvailabilityScreen } from './edit/AvailabilityScreen';
import { InviteScreen } from './edit/InviteScreen';
import { StaffEditScreen } from './edit/StaffEditScreen';
import { StaffImportScreen } from './import/StaffImportScreen';
import { StaffProfileScreen } from './profile/StaffProfileScreen';

export const staffRoutes = [
  { name: 'StaffProfile', component: StaffProfileScreen, minimumRole: 'worker' },
  { name: 'StaffEdit', component: StaffEditScreen, minimumRole: 'manager' },
  { name: 'StaffAvailability', component: AvailabilityScreen, minimumRole: 'manager' },
  { name: 'Invite', component: InviteScreen, minimumRole: 'manager' },
  { name: 'StaffImport', component: StaffImportScreen, minimumRole: 'manager' },
];
