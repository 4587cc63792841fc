import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Avatar, ListRow } from '../../../components';
import { useSession } from '../../../hooks';
import { formatList, joinDetails } from '../../../utils';
import { InviteStatusPill, RolePill } from '../memberPills';

const MAX_LISTED_DEPARTMENT_COUNT = 2;

export const StaffRow = memo(function StaffRow({ member, displayName, now }) {
  const navigation = useNavigation();
  const { departmentsById } = useSession();
  const departmentNames = member.departmentIds.map((id) => departmentsById[id]?.name);

  return (
    <ListRow
      left={<Avatar name={member.name} />}
      title={displayName}
      titleAccessory={
        <>
          {member.appRole !== 'worker' && <RolePill appRole={member.appRole} />}
          {member.status !== 'active' && <InviteStatusPill member={member} now={now} />}
        </>
      }
      subtitle={joinDetails(
        member.jobTitle,
        formatList(departmentNames, MAX_LISTED_DEPARTMENT_COUNT),
      )}
      onPress={() => navigation.navigate('StaffProfile', { memberId: member.id })}
    />
  );
});
