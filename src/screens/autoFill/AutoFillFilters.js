import { AUTO_FILL_MAX_DAY_COUNT } from '@rotaline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  DateRangeChip,
  MultiPickerSheet,
  SwitchRow,
  useDepartmentOptions,
  WrapRow,
} from '../../components';
import { useSession, useToday } from '../../hooks';
import { createRangePresets, formatList } from '../../utils';

const PRESET_NAMES = ['thisWeek', 'nextWeek', 'next4Weeks', 'next8Weeks'];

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

  return (
    <>
      <WrapRow>
        <DepartmentsChip
          departmentIds={departmentIds}
          onChange={(ids) => onChange({ departmentIds: ids })}
        />
        <DateRangeChip
          value={{ fromDate, toDate }}
          presets={createRangePresets(PRESET_NAMES, today)}
          maxDayCount={AUTO_FILL_MAX_DAY_COUNT}
          onChange={onChange}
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
