import {
  calendarEventsSchema,
  exportShiftsSchema,
  memberReportSchema,
  reportSchema,
} from '@rotaline/domain';

import { BULK_RUNTIME_OPTIONS } from '../core/index.js';
import { exportShifts } from './exportShifts.js';
import { getMemberReport, getReport } from './getReport.js';
import { listCalendarEvents } from './listCalendarEvents.js';

export const reportCallables = {
  getReport: {
    access: 'supervisor',
    schema: reportSchema,
    handler: getReport,
    runtimeOptions: BULK_RUNTIME_OPTIONS,
  },
  getMemberReport: { access: 'supervisor', schema: memberReportSchema, handler: getMemberReport },
  exportShifts: {
    access: 'worker',
    schema: exportShiftsSchema,
    handler: exportShifts,
    runtimeOptions: BULK_RUNTIME_OPTIONS,
  },
  listCalendarEvents: {
    access: 'worker',
    schema: calendarEventsSchema,
    handler: listCalendarEvents,
  },
};
