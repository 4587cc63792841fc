import { AUTO_FILL_MAX_DAY_COUNT } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';

import {
  DateRangeChip,
  MultiPickerSheet,
  PickerChip,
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
  const title = t('fields.departmentIds');
  const names = departmentIds.map((id) => departmentsById[id].name);
  return (
    <PickerChip
      label={title}
      text={formatList(names, 1) || undefined}
      renderSheet={(closeSheet) => (
        <MultiPickerSheet
          title={title}
          options={options}
          value={departmentIds}
          onSelect={onChange}
          onDismiss={closeSheet}
        />
      )}
    />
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
