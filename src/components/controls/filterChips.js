import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/useSession';
import { formatDateRange } from '../../utils';
import { DateRangeSheet } from '../overlays/DateRangeSheet';
import { useDepartmentOptions } from '../overlays/options';
import { PickerSheet } from '../overlays/PickerSheet';
import { Chip } from './Chip';

/** A chip that shows the selected option, or `label` when there is none. `allLabel` adds a null option. */
export function FilterChip({
  label,
  allLabel,
  placeholder = allLabel ?? label,
  options,
  value,
  onChange,
  ...chipProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label ?? placeholder;
  return (
    <>
      <Chip
        label={text}
        accessibilityLabel={label}
        aria-valuetext={text}
        trailingIcon="menu-down"
        onPress={() => setIsOpen(true)}
        {...chipProps}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          options={allLabel ? [{ value: null, label: allLabel }, ...options] : options}
          value={value ?? null}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Site and department chips; null means all. `departments` defaults to those not archived. */
export function SiteDepartmentFilter({ siteId, departmentId, departments, onChange }) {
  const { t } = useTranslation();
  const session = useSession();
  const selectableDepartments = departments ?? session.activeDepartments;
  const siteIds = new Set(selectableDepartments.map((department) => department.siteId));
  const siteOptions = session.sites
    .filter(({ id }) => siteIds.has(id))
    .map(({ id, name }) => ({ value: id, label: name }));
  const departmentOptions = useDepartmentOptions(
    selectableDepartments.filter((department) => !siteId || department.siteId === siteId),
  );
  const hasOneSite = siteOptions.length === 1;

  return (
    <>
      <FilterChip
        label={t('pickers.site')}
        allLabel={hasOneSite ? undefined : t('pickers.allSites')}
        options={siteOptions}
        value={hasOneSite ? siteOptions[0].value : siteId}
        onChange={(value) => onChange({ siteId: value, departmentId: null })}
      />
      <FilterChip
        label={t('pickers.department')}
        allLabel={t('pickers.allDepartments')}
        options={departmentOptions}
        value={departmentId}
        onChange={(value) => onChange({ siteId, departmentId: value })}
      />
    </>
  );
}

/** `value` is `{ fromDate, toDate }`. `text` replaces the formatted range on the chip. */
export function DateRangeChip({ value, text, onChange, ...sheetProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const hasRange = Boolean(value?.fromDate);
  const label =
    text ?? (hasRange ? formatDateRange(value.fromDate, value.toDate) : t('pickers.dates'));
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={t('pickers.dates')}
        aria-valuetext={label}
        icon="calendar-range"
        isSelected={hasRange}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateRangeSheet
          value={value}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
          {...sheetProps}
        />
      )}
    </>
  );
}
