import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../../components';
import { useSession } from '../../../hooks';
import { formatList } from '../../../utils';
import { composeEmail, dialPhoneNumber } from '../../../utils/contactLinks';

export function ProfileDetails({ member }) {
  const { t } = useTranslation();
  const { departmentsById, member: viewer } = useSession();
  const { phone, email, departmentIds, skillTags, contractHoursWeek } = member;
  const departmentNames = departmentIds.map((id) => departmentsById[id]?.name);

  return (
    <>
      {(phone || email) && (
        <RowGroup>
          {phone && (
            <ListRow
              icon="phone-outline"
              tone="success"
              title={t(member.id === viewer.id ? 'fields.phone' : 'staff.profile.call')}
              subtitle={phone}
              right={null}
              onPress={() => dialPhoneNumber(phone)}
            />
          )}
          {email && (
            <ListRow
              icon="email-outline"
              title={t('staff.profile.email')}
              subtitle={email}
              right={null}
              onPress={() => composeEmail(email)}
            />
          )}
        </RowGroup>
      )}
      <RowGroup>
        <ListRow
          icon="factory"
          tone="neutral"
          title={t('fields.departmentIds')}
          subtitle={formatList(departmentNames) || t('common.none')}
        />
        <ListRow
          icon="file-clock-outline"
          tone="neutral"
          title={t('staff.profile.contract')}
          subtitle={t('staff.profile.contractHours', { contractHoursWeek })}
        />
        <ListRow
          icon="certificate-outline"
          tone="neutral"
          title={t('fields.skillTags')}
          subtitle={formatList(skillTags) || t('common.none')}
        />
      </RowGroup>
    </>
  );
}
