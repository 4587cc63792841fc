import { addDays, TEMPLATE_LIMITS, weekCopySchema } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  FieldFrame,
  MultiSelectField,
  PeriodPager,
  Screen,
  SectionHeader,
  StepperField,
  SwitchField,
  useDepartmentOptions,
  useField,
  useSchemaForm,
} from '../../../components';
import { useSession } from '../../../hooks';
import { formatDateRange } from '../../../utils';

function WeekField({ control, name }) {
  const { t } = useTranslation();
  const { value, onChange, label, errorMessage } = useField({ control, name });
  return (
    <FieldFrame errorMessage={errorMessage}>
      <SectionHeader title={label} />
      <PeriodPager
        title={formatDateRange(value, addDays(value, 6))}
        previousLabel={t('copyWeek.previousWeek', { label })}
        nextLabel={t('copyWeek.nextWeek', { label })}
        onPrevious={() => onChange(addDays(value, -7))}
        onNext={() => onChange(addDays(value, 7))}
      />
    </FieldFrame>
  );
}

export function CopyWeekScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { weekStartDate, departmentIds } = route.params;
  const { editableDepartments } = useSession();
  const departmentOptions = useDepartmentOptions(editableDepartments);
  const { control, handleSubmit } = useSchemaForm(weekCopySchema, {
    weekStartDate,
    targetWeekStartDate: addDays(weekStartDate, 7),
    weekCount: 1,
    departmentIds: editableDepartments
      .map(({ id }) => id)
      .filter((id) => departmentIds.includes(id)),
    includesPeople: true,
  });
  const openPreview = handleSubmit((input) => navigation.navigate('CopyWeekPreview', { input }));
  return (
    <Screen
      title={t('copyWeek.title')}
      footer={<Button label={t('templates.apply.preview')} requiresNetwork onPress={openPreview} />}
    >
      <Card>
        <WeekField control={control} name="weekStartDate" />
        <MultiSelectField control={control} name="departmentIds" options={departmentOptions} />
      </Card>
      <Card>
        <WeekField control={control} name="targetWeekStartDate" />
        <StepperField
          control={control}
          name="weekCount"
          min={1}
          max={TEMPLATE_LIMITS.copyWeekCount}
          formatValue={(count) => t('units.weeks', { count })}
        />
      </Card>
      <Card>
        <SwitchField
          control={control}
          name="includesPeople"
          description={t('copyWeek.includesPeopleHelp')}
        />
      </Card>
    </Screen>
  );
}
