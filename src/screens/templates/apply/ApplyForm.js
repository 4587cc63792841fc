import { useNavigation } from '@react-navigation/native';
import {
  addDays,
  countDays,
  getDefaultAnchorDate,
  getDefaultRunSettings,
  LIMITS,
  templateRunSchema,
} from '@rotaline/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Chip,
  Columns,
  DateField,
  Notice,
  NumberField,
  Screen,
  SectionHeader,
  SelectField,
  SkillTagsField,
  useDepartmentOptions,
  useDiscardGuard,
  useSchemaForm,
  WrapRow,
} from '../../../components';
import { useServices, useSession, useToday } from '../../../hooks';
import { useSkillTags } from '../../../hooks/staff/useSkillTags';
import { CrewsField } from './CrewsField';

const SUGGESTED_DAY_COUNTS = [28, 91, 182, 365];
const CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

function DateFields({ control, setValue }) {
  const { t } = useTranslation();
  const [fromDate, toDate] = useWatch({ control, name: ['fromDate', 'toDate'] });
  const dayCount = countDays(fromDate, toDate);

  function setRange(newFromDate, newDayCount) {
    setValue('fromDate', newFromDate, CHANGE_OPTIONS);
    setValue('toDate', addDays(newFromDate, newDayCount - 1), CHANGE_OPTIONS);
  }

  return (
    <>
      <Columns minColumnWidth={200}>
        <DateField
          control={control}
          name="fromDate"
          onChange={(date) => setRange(date, dayCount)}
        />
        <DateField
          control={control}
          name="toDate"
          minDate={fromDate}
          maxDate={addDays(fromDate, LIMITS.rangeDayCount - 1)}
        />
      </Columns>
      <WrapRow>
        {SUGGESTED_DAY_COUNTS.map((count) => (
          <Chip
            key={count}
            label={t(`templates.apply.lengths.${count}`)}
            isSelected={count === dayCount}
            onPress={() => setRange(fromDate, count)}
          />
        ))}
      </WrapRow>
    </>
  );
}

/** The department cannot change without `onChangeDepartment`. */
export function ApplyForm({
  title,
  template,
  departmentId,
  teams,
  previousRun,
  onChangeDepartment,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId } = useServices();
  const departmentOptions = useDepartmentOptions(useSession().editableDepartments);
  const skillTags = useSkillTags();
  const today = useToday();
  const { control, handleSubmit, setValue, formState } = useSchemaForm(templateRunSchema, {
    templateId: template.id,
    departmentId,
    anchorDate: null,
    ...getDefaultRunSettings({ template, teams, previousRun, today }),
  });
  const disableGuard = useDiscardGuard(formState.isDirty);
  const [fromDate, selectedAnchorDate] = useWatch({ control, name: ['fromDate', 'anchorDate'] });
  const anchorDate =
    selectedAnchorDate ?? getDefaultAnchorDate({ template, fromDate, previousRun });

  function openPreview(values) {
    disableGuard();
    navigation.navigate('TemplatePreview', { input: { ...values, anchorDate, runId: createId() } });
  }

  return (
    <Screen
      title={title}
      subtitle={template.name}
      footer={
        <Button
          label={t('templates.apply.preview')}
          requiresNetwork
          onPress={handleSubmit(openPreview)}
        />
      }
    >
      <Card>
        <SelectField
          control={control}
          name="departmentId"
          options={departmentOptions}
          disabled={!onChangeDepartment}
          onChange={onChangeDepartment}
        />
        <DateFields control={control} setValue={setValue} />
        {anchorDate === previousRun?.anchorDate && (
          <Notice
            icon="sync"
            message={t('templates.apply.continues', {
              fromDate: previousRun.fromDate,
              toDate: previousRun.toDate,
            })}
          />
        )}
      </Card>
      <CrewsField
        control={control}
        teamOffsets={template.teamOffsets}
        teams={teams}
        departmentId={departmentId}
      />
      <SectionHeader title={t('templates.apply.optionsTitle')} />
      <Card>
        <NumberField
          control={control}
          name="requiredCount"
          isInteger
          helperText={t('templates.apply.requiredCountHelp')}
        />
        <SkillTagsField control={control} name="requiredSkills" suggestions={skillTags} />
        <DateField
          control={control}
          name="anchorDate"
          value={anchorDate}
          helperText={t('templates.apply.anchorHelp')}
        />
      </Card>
    </Screen>
  );
}
