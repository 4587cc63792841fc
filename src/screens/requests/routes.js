import { FindCoverScreen } from './FindCoverScreen';
import { OpenShiftsScreen } from './OpenShiftsScreen';
import { RecordAbsenceScreen } from './RecordAbsenceScreen';
import { RequestDetailScreen } from './RequestDetailScreen';
import { RequestFormScreen } from './RequestFormScreen';

export const requestRoutes = [
  { name: 'RequestForm', component: RequestFormScreen, minimumRole: 'worker' },
  { name: 'RequestDetail', component: RequestDetailScreen, minimumRole: 'worker' },
  { name: 'OpenShifts', component: OpenShiftsScreen, minimumRole: 'worker' },
  { name: 'RecordAbsence', component: RecordAbsenceScreen, minimumRole: 'supervisor' },
  { name: 'FindCover', component: FindCoverScreen, minimumRole: 'supervisor' },
];
