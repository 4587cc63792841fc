import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { joinDetails } from '../../utils';

/** Shows who works `offset`. `crew` has `teamName` and `memberIds`, and is undefined for nobody. */
export function CrewRow({ offset, crew, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={crew ? 'account-group-outline' : 'plus'}
      tone={crew ? 'info' : 'neutral'}
      title={
        crew
          ? (crew.teamName ?? t('templates.runs.individualStaff'))
          : t('templates.apply.chooseCrew')
      }
      subtitle={joinDetails(
        t('templates.apply.startDay', { number: offset + 1 }),
        crew && t('units.people', { count: crew.memberIds.length }),
      )}
      {...rowProps}
    />
  );
}
