import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, PickerSheet, QueryState, TextLink, useMemberOptions } from '../../components';
import { useMembers, useSession } from '../../hooks';

/** Picks someone who is not on `shift`: from its department, or on request from all staff. */
export function AddPersonSheet({ shift, onSelect, onDismiss }) {
  const { t } = useTranslation();
  const { departmentsById } = useSession();
  const [isShowingEveryone, setIsShowingEveryone] = useState(false);
  const members = useMembers({
    departmentIds: isShowingEveryone ? undefined : [shift.departmentId],
  });
  if (!isShowingEveryone && members.data?.length === 0) setIsShowingEveryone(true);
  const candidates = useMemo(
    () => members.data?.filter(({ id }) => !shift.memberIds.includes(id)),
    [members.data, shift.memberIds],
  );
  const options = useMemberOptions(candidates);
  const sheetProps = {
    title: t('shifts.detail.addPerson'),
    subtitle: isShowingEveryone
      ? t('shifts.detail.everyone')
      : departmentsById[shift.departmentId].name,
    headerRight: !isShowingEveryone && (
      <TextLink label={t('shifts.detail.everyone')} onPress={() => setIsShowingEveryone(true)} />
    ),
    onDismiss,
  };

  if (!candidates) {
    return (
      <BottomSheet {...sheetProps}>
        <QueryState query={members} />
      </BottomSheet>
    );
  }
  return (
    <PickerSheet
      options={options}
      emptyMessage={isShowingEveryone ? undefined : t('shifts.detail.noStaff')}
      onSelect={(memberId) => onSelect(candidates.find(({ id }) => id === memberId))}
      {...sheetProps}
    />
  );
}
