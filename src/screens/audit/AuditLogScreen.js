import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DateRangeChip,
  EmptyState,
  NoMatchesState,
  QueryState,
  Screen,
  WrapRow,
} from '../../components';
import { useSession, useToday } from '../../hooks';
import { useAuditEntries } from '../../hooks/audit/useAuditEntries';
import { createRangePresets } from '../../utils';
import { AuditEntryList } from './AuditEntryList';
import { PersonFilter } from './PersonFilter';
import { ShiftFilter } from './ShiftFilter';

const NO_FILTERS = { memberId: null, shiftId: null };
const PRESET_NAMES = ['today', 'last7Days', 'last30Days'];

export function AuditLogScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { isManager } = useSession();
  const today = useToday();
  const [filters, setFilters] = useState({ ...NO_FILTERS, ...params });
  const { fromDate, toDate, memberId, shiftId } = filters;
  const entriesQuery = useAuditEntries(filters);
  const updateFilters = (changes) => setFilters({ ...filters, ...changes });

  const presets = [...createRangePresets(PRESET_NAMES, today), { label: t('audit.anyTime') }];
  const selectedPreset = presets.find(
    (preset) => preset.fromDate === fromDate && preset.toDate === toDate,
  );

  return (
    <Screen
      title={t('audit.title')}
      subtitle={isManager ? undefined : t('audit.ownDepartments')}
      isScrollable={false}
      isRefreshing={entriesQuery.isRefreshing}
      toolbar={
        <WrapRow>
          <DateRangeChip
            value={{ fromDate, toDate }}
            text={selectedPreset?.label}
            presets={presets}
            maxDate={today}
            maxDayCount={Infinity}
            onChange={updateFilters}
          />
          <PersonFilter memberId={memberId} onChange={(id) => updateFilters({ memberId: id })} />
          <ShiftFilter shiftId={shiftId} onChange={(id) => updateFilters({ shiftId: id })} />
        </WrapRow>
      }
    >
      <QueryState
        query={entriesQuery}
        empty={
          fromDate || memberId || shiftId ? (
            <NoMatchesState message={t('audit.noMatchesMessage')}>
              <Button
                variant="outlined"
                label={t('audit.clearFilters')}
                onPress={() => setFilters(NO_FILTERS)}
              />
            </NoMatchesState>
          ) : (
            <EmptyState
              icon="history"
              title={t('audit.emptyTitle')}
              message={t('audit.emptyMessage')}
            />
          )
        }
      >
        <AuditEntryList entriesQuery={entriesQuery} />
      </QueryState>
    </Screen>
  );
}
