import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks';
import { formatList } from '../../utils';

/** Returns "All departments", or the names of `departmentIds`. */
export function useDepartmentSummary(departmentIds) {
  const { t } = useTranslation();
  const { departments, activeDepartments } = useSession();
  const isIncluded = ({ id }) => departmentIds.includes(id);
  if (activeDepartments.length > 1 && activeDepartments.every(isIncluded))
    return t('pickers.allDepartments');
  return formatList(
    departments.filter(isIncluded).map(({ name }) => name),
    6,
  );
}
