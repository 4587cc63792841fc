import { APP_ROLES } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';

import {
  MultiSelectField,
  RadioField,
  RowGroup,
  SectionHeader,
  TextField,
  useDepartmentOptions,
} from '../../../components';
import { useSession } from '../../../hooks';

export function EmailField(fieldProps) {
  return (
    <TextField
      name="email"
      icon="email-outline"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function NameField(fieldProps) {
  return (
    <TextField
      name="name"
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function AppRoleField({ control }) {
  const { t } = useTranslation();
  const options = APP_ROLES.map((value) => ({
    value,
    label: t(`values.appRole.${value}`),
    description: t(`staff.roleDescriptions.${value}`),
  }));
  return (
    <>
      <SectionHeader title={t('fields.appRole')} />
      <RowGroup>
        <RadioField control={control} name="appRole" options={options} />
      </RowGroup>
    </>
  );
}

/** Offers the active departments, and the archived ones among `storedIds` so that they can be left. */
export function DepartmentsField({ control, storedIds = [] }) {
  const { t } = useTranslation();
  const { departments } = useSession();
  const options = useDepartmentOptions(
    departments.filter(({ id, archived }) => !archived || storedIds.includes(id)),
  );
  const hasOptions = options.length > 0;
  return (
    <MultiSelectField
      control={control}
      name="departmentIds"
      options={options}
      disabled={!hasOptions}
      helperText={hasOptions ? undefined : t('staff.edit.noDepartments')}
    />
  );
}
