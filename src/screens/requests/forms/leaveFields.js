import { ABSENCE_KINDS, LEAVE_TYPES } from '@rotaline/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Columns,
  DateRangeField,
  SegmentedField,
  SwitchField,
  TimeField,
} from '../../../components';

export function LeaveTypeField(fieldProps) {
  const { t } = useTranslation();
  const options = LEAVE_TYPES.map((type) => ({ value: type, label: t(`requests.kinds.${type}`) }));
  return (
    <SegmentedField name="type" label={t('requests.list.type')} options={options} {...fieldProps} />
  );
}

export function AbsenceKindField({ control }) {
  const { t } = useTranslation();
  const options = ABSENCE_KINDS.map((kind) => ({
    value: kind,
    label: t(`requests.absenceKinds.${kind}`),
  }));
  return <SegmentedField control={control} name="absenceKind" options={options} />;
}

export function LeavePeriodFields({ control, minDate }) {
  const isAllDay = useWatch({ control, name: 'isAllDay' });
  return (
    <>
      <DateRangeField control={control} minDate={minDate} />
      <SwitchField control={control} name="isAllDay" />
      {!isAllDay && (
        <Columns minColumnWidth={120}>
          <TimeField control={control} name="fromTime" />
          <TimeField control={control} name="toTime" />
        </Columns>
      )}
    </>
  );
}
