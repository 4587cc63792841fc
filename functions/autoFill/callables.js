import { applyAutoFillSchema, proposeAutoFillSchema, undoAutoFillSchema } from '@rotaline/domain';

import { BULK_RUNTIME_OPTIONS } from '../core/index.js';
import { applyAutoFill } from './applyAutoFill.js';
import { proposeAutoFill } from './proposeAutoFill.js';
import { undoAutoFill } from './undoAutoFill.js';

export const autoFillCallables = {
  proposeAutoFill: {
    access: 'supervisor',
    schema: proposeAutoFillSchema,
    handler: proposeAutoFill,
    // The search blocks the event loop, so a second call gets its own instance.
    runtimeOptions: { ...BULK_RUNTIME_OPTIONS, concurrency: 1 },
  },
  applyAutoFill: {
    access: 'supervisor',
    schema: applyAutoFillSchema,
    handler: applyAutoFill,
    runtimeOptions: BULK_RUNTIME_OPTIONS,
  },
  undoAutoFill: {
    access: 'supervisor',
    schema: undoAutoFillSchema,
    handler: undoAutoFill,
    runtimeOptions: BULK_RUNTIME_OPTIONS,
  },
};
