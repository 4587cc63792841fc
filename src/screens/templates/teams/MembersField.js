import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  MultiSelectField,
  QueryErrorNotice,
  SwitchRow,
  useMemberOptions,
} from '../../../components';
import { useMembers } from '../../../hooks';

/** Selects the form's `memberIds` from one department, or on request from the whole organisation. */
export function MembersField({ control, departmentId }) {
  const { t } = useTranslation();
  const memberIds = useWatch({ control, name: 'memberIds' });
  const [isSwitchOn, setIsSwitchOn] = useState(false);
  const departmentQuery = useMembers({ departmentIds: [departmentId] });
  const departmentMemberIds = new Set(departmentQuery.data?.map(({ id }) => id) ?? memberIds);
  const hasBorrowedMember = memberIds.some((id) => !departmentMemberIds.has(id));
  const includesOtherDepartments = isSwitchOn || hasBorrowedMember;
  const organisationQuery = useMembers({ enabled: includesOtherDepartments });
  const membersQuery = includesOtherDepartments ? organisationQuery : departmentQuery;
  const options = useMemberOptions(membersQuery.data);
  return (
    <>
      <MultiSelectField
        control={control}
        name="memberIds"
        label={t('teams.people')}
        options={options}
        emptyText={t(membersQuery.data ? 'teams.nobody' : 'common.loading')}
        emptyMessage={t('teams.noPeople')}
        disabled={!membersQuery.data}
      />
      <QueryErrorNotice query={membersQuery} />
      <SwitchRow
        label={t('teams.includeOtherDepartments')}
        value={includesOtherDepartments}
        disabled={hasBorrowedMember}
        onChange={setIsSwitchOn}
      />
    </>
  );
}
