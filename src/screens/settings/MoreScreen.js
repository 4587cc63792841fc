import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, RowGroup, Screen, SectionHeader } from '../../components';
import { useSession } from '../../hooks';
import { joinDetails } from '../../utils';
import { SettingsRow } from './SettingsRow';

const ROUTE_ICONS = {
  Templates: 'repeat',
  Teams: 'account-group',
  Closures: 'calendar-remove',
  OpenShifts: 'hand-back-right',
  Reports: 'chart-bar',
  Export: 'export-variant',
  AuditLog: 'history',
  Settings: 'cog',
};

const SUPERVISOR_SECTIONS = [
  { name: 'planning', tone: 'info', routeNames: ['Templates', 'Teams', 'Closures', 'OpenShifts'] },
  { name: 'records', tone: 'early', routeNames: ['Reports', 'Export', 'AuditLog'] },
];
const WORKER_SECTIONS = [{ name: 'ownShifts', tone: 'early', routeNames: ['Export'] }];

export function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const { member, isSupervisor } = useSession();

  function renderLink(routeName, tone) {
    return (
      <SettingsRow
        key={routeName}
        icon={ROUTE_ICONS[routeName]}
        tone={tone}
        title={t(`more.links.${routeName}.title`)}
        subtitle={t(`more.links.${routeName}.subtitle`, { context: member.appRole })}
        onPress={() => navigation.navigate(routeName)}
      />
    );
  }

  return (
    <Screen title={t('more.title')}>
      <RowGroup>
        <ListRow
          left={<Avatar name={member.name} />}
          title={t('more.myProfile')}
          subtitle={joinDetails(member.name, t(`values.appRole.${member.appRole}`))}
          accessibilityLabel={t('more.myProfile')}
          onPress={() => navigation.navigate('StaffProfile', { memberId: member.id })}
        />
        {renderLink('Settings', 'neutral')}
      </RowGroup>
      {(isSupervisor ? SUPERVISOR_SECTIONS : WORKER_SECTIONS).map(({ name, tone, routeNames }) => (
        <Fragment key={name}>
          <SectionHeader title={t(`more.sections.${name}`)} />
          <RowGroup>{routeNames.map((routeName) => renderLink(routeName, tone))}</RowGroup>
        </Fragment>
      ))}
    </Screen>
  );
}
