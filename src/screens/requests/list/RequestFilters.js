import { DECIDED_STATUSES, REQUEST_TYPES } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';

import { FilterChip, WrapRow } from '../../../components';

const STATUSES_BY_VIEW = {
  waiting: [],
  decided: DECIDED_STATUSES,
  mine: ['pending', ...DECIDED_STATUSES],
};

export function matchesFilters(request, { type, status }) {
  return (!type || request.type === type) && (!status || request.status === status);
}

export function RequestFilters({ viewName, filters, onChange }) {
  const { t } = useTranslation();
  const statuses = STATUSES_BY_VIEW[viewName];
  return (
    <WrapRow>
      <FilterChip
        label={t('requests.list.type')}
        allLabel={t('requests.list.allTypes')}
        options={REQUEST_TYPES.map((type) => ({ value: type, label: t(`requests.kinds.${type}`) }))}
        value={filters.type}
        isSelected={filters.type !== null}
        onChange={(type) => onChange({ ...filters, type })}
      />
      {statuses.length > 0 && (
        <FilterChip
          label={t('requests.list.status')}
          allLabel={t('requests.list.allStatuses')}
          options={statuses.map((status) => ({
            value: status,
            label: t(`values.status.${status}`),
          }))}
          value={filters.status}
          isSelected={filters.status !== null}
          onChange={(status) => onChange({ ...filters, status })}
        />
      )}
    </WrapRow>
  );
}
