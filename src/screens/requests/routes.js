import { RecordAbsenceScreen } from './absence/RecordAbsenceScreen';
import { FindCoverScreen } from './cover/FindCoverScreen';
import { RequestDetailScreen } from './detail/RequestDetailScreen';
import { RequestFormScreen } from './forms/RequestFormScreen';
import { OpenShiftsScreen } from './openShifts/OpenShiftsScreen';

export const requestRoutes = [
  { name: 'RequestForm', component: RequestFormScreen, minimumRole: 'worker' },
  { name: 'RequestDetail', component: RequestDetailScreen, minimumRole: 'worker' },
  { name: 'OpenShifts', component: OpenShiftsScreen, minimumRole: 'worker' },
  { name: 'RecordAbsence', component: RecordAbsenceScreen, minimumRole: 'supervisor' },
  { name: 'FindCover', component: FindCoverScreen, minimumRole: 'supervisor' },
];
