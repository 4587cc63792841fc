import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSession } from '../../hooks/useSession';
import { formatDateRange } from '../../utils';
import { DateRangeSheet } from '../overlays/DateRangeSheet';
import { useDepartmentOptions } from '../overlays/options';
import { PickerSheet } from '../overlays/PickerSheet';
import { PickerChip } from './PickerChip';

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
  const text = options.find((option) => option.value === value)?.label ?? placeholder;
  return (
    <PickerChip
      label={label}
      text={text}
      renderSheet={(closeSheet) => (
        <PickerSheet
          title={label}
          options={allLabel ? [{ value: null, label: allLabel }, ...options] : options}
          value={value ?? null}
          onSelect={onChange}
          onDismiss={closeSheet}
        />
      )}
      {...chipProps}
    />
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
        style={styles.siteChip}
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
  const hasRange = Boolean(value?.fromDate);
  const rangeText = hasRange ? formatDateRange(value.fromDate, value.toDate) : undefined;
  return (
    <PickerChip
      label={t('pickers.dates')}
      text={text ?? rangeText}
      icon="calendar-range"
      trailingIcon={null}
      isSelected={hasRange}
      renderSheet={(closeSheet) => (
        <DateRangeSheet value={value} onSelect={onChange} onDismiss={closeSheet} {...sheetProps} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  // A long site name must leave room for the department chip.
  siteChip: { flexShrink: 0, maxWidth: '45%' },
});
