import { submitRequestSchema } from '@rotaline/domain';
import { useState } from 'react';

import { useSchemaForm } from '../../../components';
import { useServices } from '../../../hooks';

/** Returns a form for `submitRequest`. Its `requestId` is fixed, so sending it again is harmless. */
export function useRequestForm(defaultValues) {
  const { createId } = useServices();
  const [requestId] = useState(createId);
  return useSchemaForm(submitRequestSchema, { requestId, reason: '', ...defaultValues });
}
