import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ListRow, OverflowMenu } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useCallable, useSession } from '../../../hooks';
import { showErrorSnackbar, showSnackbar } from '../../../stores/snackbarStore';

function TargetMenu({ target, onRename, onArchive }) {
  const { t } = useTranslation();
  return (
    <OverflowMenu
      title={target.name}
      label={t('sites.optionsFor', { name: target.name })}
      items={[
        {
          label: t('common.rename'),
          icon: 'pencil',
          requiresNetwork: true,
          onPress: () => onRename(target),
        },
        {
          label: t('sites.archive'),
          icon: 'archive-arrow-down',
          isDestructive: true,
          requiresNetwork: true,
          onPress: () => onArchive(target),
        },
      ]}
      style={styles.menu}
    />
  );
}

export function ActiveRow({ target, ...menuProps }) {
  const { t } = useTranslation();
  const menu = <TargetMenu target={target} {...menuProps} />;
  if (target.kind === 'department')
    return <ListRow title={target.name} actions={menu} style={styles.department} />;
  return (
    <ListRow
      icon="factory"
      title={target.name}
      subtitle={t('sites.departmentCount', { count: target.departmentIds.length })}
      actions={menu}
    />
  );
}

export function AddDepartmentRow({ site, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="plus"
      tone="neutral"
      title={t('sites.department.add')}
      titleTone="info"
      right={null}
      style={styles.addDepartment}
      accessibilityLabel={t('sites.department.addToSite', { siteName: site.name })}
      requiresNetwork
      onPress={onPress}
    />
  );
}

export function ArchivedRow({ target }) {
  const { t } = useTranslation();
  const { sitesById } = useSession();
  const { kind, name, input, functionNames } = target;
  const { mutate, isPending } = useCallable(functionNames.restore, {
    onSuccess: () => showSnackbar(t('sites.restored', { name })),
    onError: showErrorSnackbar,
  });

  return (
    <ListRow
      icon="archive"
      tone="neutral"
      title={name}
      subtitle={t(`sites.${kind}.archivedDetail`, { siteName: sitesById[input.siteId].name })}
      actions={
        <Button
          variant="tonal"
          isCompact
          label={t('sites.restore')}
          accessibilityLabel={t('sites.restoreName', { name })}
          isBusy={isPending}
          requiresNetwork
          onPress={() => mutate(input)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  addDepartment: { paddingVertical: spacing.sm },
  menu: { marginRight: -10 },
  // Aligns a department's name with that of its site.
  department: { paddingLeft: 68 },
});
