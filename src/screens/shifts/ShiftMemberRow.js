import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, IconButton, ListRow, Pill } from '../../components';
import { useSession } from '../../hooks';

export function ShiftMemberRow({
  person,
  displayName,
  hasOverlap,
  isAbsent,
  overrideReason,
  onUnassign,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, isSupervisor } = useSession();

  return (
    <ListRow
      left={<Avatar name={person.name} />}
      title={displayName}
      titleAccessory={
        <>
          {person.id === member.id && <Pill tone="info" label={t('shifts.detail.you')} />}
          {isAbsent && <Pill icon="account-off-outline" label={t('shifts.detail.partlyOff')} />}
          {hasOverlap && <Pill tone="warning" icon="layers" label={t('shifts.overlap')} />}
        </>
      }
      subtitle={overrideReason && t('shifts.detail.overridden', { reason: overrideReason })}
      actions={
        onUnassign && (
          <IconButton
            icon="close"
            size={20}
            label={t('shifts.detail.unassign', { name: displayName })}
            requiresNetwork
            onPress={onUnassign}
          />
        )
      }
      onPress={
        isSupervisor
          ? () => navigation.navigate('StaffProfile', { memberId: person.id })
          : undefined
      }
    />
  );
}
