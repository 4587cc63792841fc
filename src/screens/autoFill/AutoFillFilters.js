import { AUTO_FILL_MAX_DAY_COUNT, addDays, getWeekRange } from '@rotaline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  DateRangeChip,
  MultiPickerSheet,
  SwitchRow,
  WrapRow,
  useDepartmentOptions,
} from '../../components';
import { useSession, useToday } from '../../hooks';
import { formatList } from '../../utils';

const PRESET_WEEK_COUNTS = [4, 8];

function DepartmentsChip({ departmentIds, onChange }) {
  const { t } = useTranslation();
  const { editableDepartments, departmentsById } = useSession();
  const options = useDepartmentOptions(editableDepartments);
  const [isOpen, setIsOpen] = useState(false);
  const title = t('fields.departmentIds');
  const names = departmentIds.map((id) => departmentsById[id].name);
  const label = formatList(names, 1) || title;
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={title}
        aria-valuetext={label}
        trailingIcon="menu-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MultiPickerSheet
          title={title}
          options={options}
          value={departmentIds}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** `onChange` receives the fields of `selection` that changed. */
export function AutoFillFilters({ selection, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const { departmentIds, fromDate, toDate, allowOvertime } = selection;
  const presets = [
    { label: t('autoFill.presets.thisWeek'), ...getWeekRange(today) },
    { label: t('autoFill.presets.nextWeek'), ...getWeekRange(addDays(today, 7)) },
    ...PRESET_WEEK_COUNTS.map((weekCount) => ({
      label: t('autoFill.presets.nextWeeks', { weekCount }),
      fromDate: today,
      toDate: addDays(today, weekCount * 7 - 1),
    })),
  ];

  return (
    <>
      <WrapRow>
        <DepartmentsChip
          departmentIds={departmentIds}
          onChange={(ids) => onChange({ departmentIds: ids })}
        />
        <DateRangeChip
          value={{ fromDate, toDate }}
          presets={presets}
          maxDayCount={AUTO_FILL_MAX_DAY_COUNT}
          onChange={(range) => onChange({ fromDate: range.fromDate, toDate: range.toDate })}
        />
      </WrapRow>
      <SwitchRow
        label={t('autoFill.noOvertime')}
        value={!allowOvertime}
        onChange={(isOvertimeExcluded) => onChange({ allowOvertime: !isOvertimeExcluded })}
      />
    </>
  );
}
