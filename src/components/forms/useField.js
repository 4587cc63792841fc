import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFieldErrorMessage } from './FieldFrame';

/** Binds a control to the form field `name`. `label` defaults to the catalogue's `fields.<name>`. */
export function useField({ control, name, label }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return {
    ...field,
    label: label ?? t(`fields.${name.split('.').pop()}`),
    errorMessage: getFieldErrorMessage(fieldState.error),
  };
}
