import { PublishShiftsScreen } from './PublishShiftsScreen';
import { ShiftDetailScreen } from './ShiftDetailScreen';
import { ShiftEditScreen } from './ShiftEditScreen';

export const shiftRoutes = [
  { name: 'ShiftDetail', component: ShiftDetailScreen, minimumRole: 'worker' },
  { name: 'ShiftEdit', component: ShiftEditScreen, minimumRole: 'supervisor' },
  { name: 'PublishShifts', component: PublishShiftsScreen, minimumRole: 'supervisor' },
];
