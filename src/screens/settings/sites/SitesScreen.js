import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, GroupedList, Notice, Screen } from '../../../components';
import { useServices, useSession } from '../../../hooks';
import { ArchiveDialog } from './ArchiveDialog';
import { NameSheet } from './NameSheet';
import { ActiveRow, AddDepartmentRow, ArchivedRow } from './siteRows';
import { createDepartmentTarget, createSiteTarget } from './targets';

function listSiteRows(site, activeDepartments) {
  const departments = activeDepartments.filter(({ siteId }) => siteId === site.id);
  return [
    { id: site.id, type: 'active', target: createSiteTarget(site, departments) },
    ...departments.map((department) => ({
      id: department.id,
      type: 'active',
      target: createDepartmentTarget(department),
    })),
    { id: 'addDepartment', type: 'addDepartment', site },
  ];
}

// The departments of an archived site are restored with it, so they have no row of their own.
function listArchivedRows({ sites, departments, sitesById }) {
  const archivedSites = sites.filter(({ archived }) => archived);
  const archivedDepartments = departments.filter(
    ({ archived, siteId }) => archived && !sitesById[siteId].archived,
  );
  return [
    ...archivedSites.map((site) => ({
      id: site.id,
      type: 'archived',
      target: createSiteTarget(site),
    })),
    ...archivedDepartments.map((department) => ({
      id: department.id,
      type: 'archived',
      target: createDepartmentTarget(department),
    })),
  ];
}

export function SitesScreen() {
  const { t } = useTranslation();
  const { createId } = useServices();
  const session = useSession();
  const [targetToName, setTargetToName] = useState(null);
  const [targetToArchive, setTargetToArchive] = useState(null);
  const sections = [
    ...session.activeSites.map((site) => ({
      key: site.id,
      data: listSiteRows(site, session.activeDepartments),
    })),
    { title: t('sites.archivedTitle'), data: listArchivedRows(session) },
  ];

  function addSite() {
    setTargetToName(createSiteTarget({ id: createId() }));
  }

  function addDepartment(site) {
    setTargetToName(createDepartmentTarget({ id: createId(), siteId: site.id }));
  }

  // The keys stop a recycled cell from keeping another row's open menu or pending call.
  function renderRow({ item: { id, type, target, site } }) {
    if (type === 'archived') return <ArchivedRow key={id} target={target} />;
    if (type === 'addDepartment')
      return <AddDepartmentRow site={site} onPress={() => addDepartment(site)} />;
    return (
      <ActiveRow
        key={id}
        target={target}
        onRename={setTargetToName}
        onArchive={setTargetToArchive}
      />
    );
  }

  return (
    <Screen
      title={t('sites.title')}
      isScrollable={false}
      footer={
        <Button
          variant="outlined"
          icon="plus"
          label={t('sites.site.add')}
          requiresNetwork
          onPress={addSite}
        />
      }
    >
      <GroupedList
        sections={sections}
        renderItem={renderRow}
        ListHeaderComponent={
          session.activeSites.length === 0 ? (
            <Notice title={t('sites.emptyTitle')} message={t('sites.emptyMessage')} />
          ) : null
        }
      />
      {targetToName && <NameSheet target={targetToName} onDismiss={() => setTargetToName(null)} />}
      {targetToArchive && (
        <ArchiveDialog target={targetToArchive} onDismiss={() => setTargetToArchive(null)} />
      )}
    </Screen>
  );
}
