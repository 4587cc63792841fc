import { createMember } from '@rotaline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components';
import { useMember, useServices } from '../../../hooks';
import { MemberQueryState } from '../MemberQueryState';
import { MemberForm } from './MemberForm';

export function StaffEditScreen({ route }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const memberId = route.params?.memberId;
  const query = useMember(memberId);
  const [newMember] = useState(() => createMember({ id: createId(), name: '' }));

  if (!memberId) return <MemberForm member={newMember} isNew />;
  if (query.data) return <MemberForm member={query.data} />;
  return (
    <Screen title={t('staff.edit.title')}>
      <MemberQueryState query={query} />
    </Screen>
  );
}
