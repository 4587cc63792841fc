import {
  answerCoverRequestSchema,
  checkOpenShiftsSchema,
  coverShiftSchema,
  decideRequestSchema,
  endLeaveEarlySchema,
  listCoverCandidatesSchema,
  recordAbsenceSchema,
  requestIdSchema,
  restoreLeaveShiftsSchema,
  submitRequestSchema,
} from '@rotaline/domain';

import { announceOpenShift } from './announceOpenShift.js';
import { answerCoverRequest } from './answerCoverRequest.js';
import { cancelRequest } from './cancelRequest.js';
import { checkOpenShifts } from './checkOpenShifts.js';
import { decideRequest } from './decideRequest.js';
import { endLeaveEarly } from './endLeaveEarly.js';
import { listCoverCandidates } from './listCoverCandidates.js';
import { listCoverColleagues } from './listCoverColleagues.js';
import { previewRequest } from './previewRequest.js';
import { recordAbsence } from './recordAbsence.js';
import { restoreLeaveShifts } from './restoreLeaveShifts.js';
import { submitRequest } from './submitRequest.js';

export const requestCallables = {
  submitRequest: { access: 'worker', schema: submitRequestSchema, handler: submitRequest },
  cancelRequest: { access: 'worker', schema: requestIdSchema, handler: cancelRequest },
  answerCoverRequest: {
    access: 'worker',
    schema: answerCoverRequestSchema,
    handler: answerCoverRequest,
  },
  listCoverColleagues: { access: 'worker', schema: coverShiftSchema, handler: listCoverColleagues },
  checkOpenShifts: { access: 'worker', schema: checkOpenShiftsSchema, handler: checkOpenShifts },
  previewRequest: { access: 'supervisor', schema: requestIdSchema, handler: previewRequest },
  decideRequest: { access: 'supervisor', schema: decideRequestSchema, handler: decideRequest },
  recordAbsence: { access: 'supervisor', schema: recordAbsenceSchema, handler: recordAbsence },
  endLeaveEarly: { access: 'supervisor', schema: endLeaveEarlySchema, handler: endLeaveEarly },
  restoreLeaveShifts: {
    access: 'supervisor',
    schema: restoreLeaveShiftsSchema,
    handler: restoreLeaveShifts,
  },
  listCoverCandidates: {
    access: 'supervisor',
    schema: listCoverCandidatesSchema,
    handler: listCoverCandidates,
  },
  announceOpenShift: { access: 'supervisor', schema: coverShiftSchema, handler: announceOpenShift },
};
