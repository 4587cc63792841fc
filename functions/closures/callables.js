import { createClosureSchema, deleteClosureSchema, previewClosureSchema } from '@rotaline/domain';

import { BULK_RUNTIME_OPTIONS } from '../core/index.js';
import { createClosure, deleteClosure } from './closures.js';
import { countFutureShifts } from './futureShifts.js';

export const closureCallables = {
  previewClosure: {
    access: 'supervisor',
    schema: previewClosureSchema,
    handler: countFutureShifts,
    runtimeOptions: BULK_RUNTIME_OPTIONS,
  },
  createClosure: {
    access: 'supervisor',
    schema: createClosureSchema,
    handler: createClosure,
    runtimeOptions: BULK_RUNTIME_OPTIONS,
  },
  deleteClosure: { access: 'supervisor', schema: deleteClosureSchema, handler: deleteClosure },
};
