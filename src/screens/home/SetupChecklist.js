import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionHeader } from '../../components';
import { useSession } from '../../hooks';
import { useHasColleagues } from '../../hooks/home/useHasColleagues';
import { formatList } from '../../utils';

const MAX_NAME_COUNT = 3;

function formatNames(entities) {
  return formatList(
    entities.map((entity) => entity.name),
    MAX_NAME_COUNT,
  );
}

/** A manager's first steps. Renders nothing once they are all done. */
export function SetupChecklist() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activeSites, activeDepartments } = useSession();
  const hasColleagues = useHasColleagues();
  const steps = [
    {
      name: 'site',
      icon: 'map-marker',
      routeName: 'Sites',
      isDone: activeSites.length > 0,
      summary: formatNames(activeSites),
    },
    {
      name: 'departments',
      icon: 'factory',
      routeName: 'Sites',
      isDone: activeDepartments.length > 0,
      summary: formatNames(activeDepartments),
    },
    { name: 'staff', icon: 'account-plus', routeName: 'Staff', isDone: hasColleagues },
  ];
  const doneCount = steps.filter((step) => step.isDone).length;
  if (hasColleagues === undefined || doneCount === steps.length) return null;

  return (
    <>
      <SectionHeader
        title={t('home.setup.title')}
        detail={t('home.setup.progress', { doneCount, stepCount: steps.length })}
      />
      <RowGroup>
        {steps.map(({ name, icon, routeName, isDone, summary }) => (
          <ListRow
            key={name}
            icon={isDone ? 'check' : icon}
            tone={isDone ? 'success' : 'info'}
            title={t(`home.setup.${name}.title`)}
            subtitle={summary || t(`home.setup.${name}.hint`)}
            right={isDone ? null : undefined}
            aria-valuetext={isDone ? t('common.done') : undefined}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </RowGroup>
    </>
  );
}
