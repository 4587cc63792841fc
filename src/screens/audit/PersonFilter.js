import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  IconTile,
  PickerChip,
  PickerSheet,
  QueryState,
  useMemberOptions,
} from '../../components';
import { useMember, useMembers } from '../../hooks';

// A separate component, so that the members are read only while the sheet is open.
function PersonSheet({ onDismiss, ...pickerProps }) {
  const { t } = useTranslation();
  const membersQuery = useMembers({ includeRemoved: true });
  const memberOptions = useMemberOptions(membersQuery.data);
  const options = useMemo(
    () => [
      { value: null, label: t('audit.everyone'), left: <IconTile icon="account-group" isRound /> },
      ...memberOptions,
    ],
    [memberOptions, t],
  );

  if (!membersQuery.data) {
    return (
      <BottomSheet title={t('audit.person')} onDismiss={onDismiss}>
        <QueryState query={membersQuery} />
      </BottomSheet>
    );
  }
  return (
    <PickerSheet
      title={t('audit.person')}
      subtitle={t('audit.personHint')}
      options={options}
      onDismiss={onDismiss}
      {...pickerProps}
    />
  );
}

export function PersonFilter({ memberId, onChange }) {
  const { t } = useTranslation();
  const memberName = useMember(memberId).data?.name;

  return (
    <PickerChip
      label={t('audit.person')}
      text={memberName}
      isSelected={memberId !== null}
      renderSheet={(closeSheet) => (
        <PersonSheet value={memberId} onSelect={onChange} onDismiss={closeSheet} />
      )}
    />
  );
}
