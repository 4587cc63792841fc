import {
  assignSchema,
  deleteShiftSchema,
  publishShiftsSchema,
  saveShiftSchema,
  setShiftOpenSchema,
  unassignSchema,
} from '@rotaline/domain';

import { BULK_RUNTIME_OPTIONS } from '../core/index.js';
import { assignMember, unassignMember } from './assignMember.js';
import { deleteShift } from './deleteShift.js';
import { previewPublication, publishShifts } from './publishShifts.js';
import { saveShift } from './saveShift.js';
import { setShiftOpen } from './setShiftOpen.js';

export const shiftCallables = {
  assign: { access: 'supervisor', schema: assignSchema, handler: assignMember },
  unassign: { access: 'supervisor', schema: unassignSchema, handler: unassignMember },
  saveShift: { access: 'supervisor', schema: saveShiftSchema, handler: saveShift },
  deleteShift: { access: 'supervisor', schema: deleteShiftSchema, handler: deleteShift },
  setShiftOpen: { access: 'supervisor', schema: setShiftOpenSchema, handler: setShiftOpen },
  previewPublication: {
    access: 'supervisor',
    schema: publishShiftsSchema,
    handler: previewPublication,
    runtimeOptions: BULK_RUNTIME_OPTIONS,
  },
  publishShifts: {
    access: 'supervisor',
    schema: publishShiftsSchema,
    handler: publishShifts,
    runtimeOptions: BULK_RUNTIME_OPTIONS,
  },
};
