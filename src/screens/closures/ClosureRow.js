import { canEditDepartment } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, Pill } from '../../components';
import { useSession } from '../../hooks';
import { formatDateRange } from '../../utils';
import { useDepartmentSummary } from './useDepartmentSummary';

export function ClosureRow({ closure, today, onDelete }) {
  const { t } = useTranslation();
  const { member } = useSession();
  const { name, departmentIds, fromDate, toDate } = closure;
  const departmentSummary = useDepartmentSummary(departmentIds);
  const isPast = toDate < today;
  const canDelete = departmentIds.every((departmentId) => canEditDepartment(member, departmentId));

  return (
    <ListRow
      icon="calendar-remove"
      tone={isPast ? 'neutral' : 'info'}
      title={name}
      titleAccessory={
        !isPast && fromDate <= today && <Pill tone="warning" label={t('closures.current')} />
      }
      subtitle={`${formatDateRange(fromDate, toDate, today)}\n${departmentSummary}`}
      actions={
        canDelete && (
          <IconButton
            icon="trash-can-outline"
            size={22}
            isMuted
            label={t('closures.deleteName', { name })}
            requiresNetwork
            onPress={() => onDelete(closure)}
          />
        )
      }
    />
  );
}
