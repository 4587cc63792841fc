import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../../../components';

const MAX_LISTED_NAME_COUNT = 4;

/** Confirms that `shift` is full, and leads to the other shifts that the same absence vacated. */
export function CoveredShiftScreen({ shift, nextShiftIds, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [shiftId, ...laterShiftIds] = nextShiftIds;
  const namesByRecency = shift.memberIds.map((id) => shift.memberNames[id]).reverse();

  const footer = shiftId ? (
    <Button
      label={t('findCover.nextShift', { count: nextShiftIds.length })}
      onPress={() => navigation.replace('FindCover', { shiftId, nextShiftIds: laterShiftIds })}
    />
  ) : (
    <Button label={t('common.done')} onPress={() => navigation.goBack()} />
  );

  return (
    <Screen title={t('findCover.title')} footer={footer}>
      {header}
      <EmptyState
        icon="check"
        tone="success"
        title={t('findCover.coveredTitle')}
        message={t('findCover.coveredMessage', {
          names: namesByRecency,
          maxCount: MAX_LISTED_NAME_COUNT,
        })}
      />
    </Screen>
  );
}
