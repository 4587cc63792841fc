import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, Notice, OptionRow, Pill } from '../../../components';
import { ChangeList } from '../../../components/audit/ChangeList';
import { describeAuditChanges } from '../../../components/audit/describeAuditChanges';
import { useSession } from '../../../hooks';
import { formatList, joinDetails } from '../../../utils';
import { RolePill } from '../memberPills';

export function ErrorRow({ item: { code, ...details } }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="alert-circle-outline"
      tone="danger"
      title={joinDetails(t('staff.import.rowNumber', details), details.columnName)}
      subtitle={t(`staff.import.errors.${code}`, details)}
    />
  );
}

export function RoleChangeRow({ item: { name, before, after }, isChecked, onPress }) {
  const { t } = useTranslation();
  const description = t('staff.import.roleChange', {
    before: t(`values.appRole.${before}`),
    after: t(`values.appRole.${after}`),
  });
  return (
    <OptionRow
      role="checkbox"
      label={name}
      description={description}
      isChecked={isChecked}
      onPress={onPress}
    />
  );
}

export function NewDepartmentRow({ item: { name, siteName, isNewSite } }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="factory"
      title={name}
      subtitle={siteName}
      right={isNewSite && <Pill tone="info" label={t('staff.import.newSite')} />}
    />
  );
}

export function UpdateRow({ item: { name, rowNumber, before, after } }) {
  const { t } = useTranslation();
  const { timeZone } = useSession();
  return (
    <ListRow
      left={<Avatar name={name} />}
      title={name}
      subtitle={t('staff.import.rowNumber', { rowNumber })}
    >
      <ChangeList changes={describeAuditChanges({ before, after }, timeZone)} />
    </ListRow>
  );
}

export function AdditionRow({
  item: { name, jobTitle, departments, email, appRole, hasNamesake },
}) {
  const { t } = useTranslation();
  return (
    <ListRow
      left={<Avatar name={name} />}
      title={name}
      titleAccessory={appRole !== 'worker' && <RolePill appRole={appRole} />}
      subtitle={joinDetails(jobTitle, formatList(departments), email)}
    >
      {hasNamesake && <Notice tone="warning" icon={null} message={t('staff.import.namesake')} />}
    </ListRow>
  );
}
