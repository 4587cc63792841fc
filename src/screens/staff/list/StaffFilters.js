import { useTranslation } from 'react-i18next';

import { FilterChip, useDepartmentOptions, WrapRow } from '../../../components';
import { useSession } from '../../../hooks';
import { useSkillTags } from '../../../hooks/staff/useSkillTags';

const INVITE_STATUSES = ['active', 'invited', 'expired', 'notInvited', 'noEmail'];

export function StaffFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const optionsByFilter = {
    departmentId: useDepartmentOptions(useSession().activeDepartments),
    skillTag: useSkillTags().map((skillTag) => ({ value: skillTag, label: skillTag })),
    inviteStatus: INVITE_STATUSES.map((value) => ({
      value,
      label: t(`staff.inviteStatuses.${value}`),
    })),
  };

  return (
    <WrapRow>
      {Object.entries(optionsByFilter).map(([filterName, options]) => (
        <FilterChip
          key={filterName}
          label={t(`staff.filters.${filterName}.label`)}
          placeholder={t(`staff.filters.${filterName}.label`)}
          allLabel={t(`staff.filters.${filterName}.all`)}
          options={options}
          value={filters[filterName]}
          isSelected={filters[filterName] !== null}
          onChange={(value) => onChange({ ...filters, [filterName]: value })}
        />
      ))}
    </WrapRow>
  );
}
