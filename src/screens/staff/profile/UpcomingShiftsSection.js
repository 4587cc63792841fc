import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, ListSkeleton, QueryState, RowGroup, SectionHeader } from '../../../components';
import { ShiftRow } from '../../../components/shifts';
import { useUpcomingShifts } from '../../../hooks/staff/useUpcomingShifts';

const COLLAPSED_SHIFT_COUNT = 4;

export function UpcomingShiftsSection({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useUpcomingShifts(member);
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_SHIFT_COUNT);

  return (
    <>
      <SectionHeader
        title={t('staff.profile.upcomingShifts')}
        actionLabel={query.data?.length > visibleCount ? t('staff.profile.showMore') : undefined}
        onAction={() => setVisibleCount(Infinity)}
      />
      <QueryState
        query={query}
        skeleton={<ListSkeleton rowCount={2} />}
        empty={
          <RowGroup>
            <ListRow
              icon="calendar-blank-outline"
              tone="neutral"
              title={t('staff.profile.noShifts')}
              subtitle={t('staff.profile.noShiftsDetail')}
            />
          </RowGroup>
        }
      >
        {(shifts) => (
          <RowGroup>
            {shifts.slice(0, visibleCount).map((shift) => (
              <ShiftRow
                key={shift.id}
                shift={shift}
                right={undefined}
                onPress={() => navigation.push('ShiftDetail', { shiftId: shift.id })}
              />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </>
  );
}
