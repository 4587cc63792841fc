import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Columns,
  DateField,
  EmptyState,
  ErrorNotice,
  NumberField,
  Screen,
  SelectField,
  SkillTagsField,
  TextField,
  useDepartmentOptions,
} from '../../components';
import { useSession, useShift } from '../../hooks';
import { useSkillTags } from '../../hooks/staff/useSkillTags';
import { ShiftFallbackScreen } from './ShiftFallbackScreen';
import { ShiftTimeFields } from './ShiftTimeFields';
import { useShiftForm } from './useShiftForm';

function SaveButtons({ isPublished, savingStatus, onSave }) {
  const { t } = useTranslation();

  function getButtonProps(status) {
    const isBusy = savingStatus === status;
    return {
      isBusy,
      disabled: savingStatus !== null && !isBusy,
      requiresNetwork: true,
      onPress: () => onSave(status),
    };
  }

  if (isPublished) return <Button label={t('common.save')} {...getButtonProps('published')} />;
  return (
    <Columns>
      <Button variant="outlined" label={t('shifts.form.saveDraft')} {...getButtonProps('draft')} />
      <Button icon="send" label={t('shifts.publish')} {...getButtonProps('published')} />
    </Columns>
  );
}

function ShiftForm({ title, shift, defaults }) {
  const { t } = useTranslation();
  const departmentOptions = useDepartmentOptions(useSession().editableDepartments);
  const skillTags = useSkillTags();
  const { form, needsDepartment, savingStatus, error, saveShift, overrideSheet } = useShiftForm(
    shift,
    defaults,
  );
  const { control } = form;

  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorNotice error={error} />
          <SaveButtons
            isPublished={shift?.status === 'published'}
            savingStatus={savingStatus}
            onSave={saveShift}
          />
        </>
      }
    >
      <Card>
        {needsDepartment ? (
          <TextField
            control={control}
            name="departmentName"
            helperText={t('shifts.form.firstDepartmentHelp')}
          />
        ) : (
          <SelectField control={control} name="departmentId" options={departmentOptions} />
        )}
        <DateField control={control} name="startDate" />
        <ShiftTimeFields form={form} />
      </Card>
      <Card>
        <TextField control={control} name="name" />
        <Columns>
          <NumberField control={control} name="requiredCount" isInteger selectTextOnFocus />
          <NumberField
            control={control}
            name="breakMinutes"
            isInteger
            selectTextOnFocus
            suffix={t('shifts.form.minutesSuffix')}
          />
        </Columns>
        <SkillTagsField control={control} name="requiredSkills" suggestions={skillTags} />
        <TextField control={control} name="notes" multiline />
      </Card>
      {overrideSheet}
    </Screen>
  );
}

export function ShiftEditScreen({ route }) {
  const { t } = useTranslation();
  const { isManager, editableDepartments, activeSites } = useSession();
  const { shiftId, ...defaults } = route.params ?? {};
  const query = useShift(shiftId);
  const title = t(shiftId ? 'shifts.form.editTitle' : 'shifts.form.createTitle');
  const canCreate = editableDepartments.length > 0 || (isManager && activeSites.length > 0);

  if (shiftId && !query.data) return <ShiftFallbackScreen title={title} query={query} />;
  if (!shiftId && !canCreate) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="factory"
          title={t('shifts.form.noDepartmentTitle')}
          message={t('shifts.form.noDepartmentMessage')}
        />
      </Screen>
    );
  }
  return <ShiftForm title={title} shift={query.data} defaults={defaults} />;
}
