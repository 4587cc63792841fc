import { sortBy, uniqBy, xor } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createAlertFigure,
  createCountFigure,
  FigureTiles,
  GroupedList,
  Notice,
} from '../../../components';
import { formatList } from '../../../utils';
import { AdditionRow, ErrorRow, NewDepartmentRow, RoleChangeRow, UpdateRow } from './previewRows';

// In the order shown: what needs a decision comes first.
const ROW_COMPONENTS = {
  errors: ErrorRow,
  roleChanges: RoleChangeRow,
  newDepartments: NewDepartmentRow,
  updates: UpdateRow,
  additions: AdditionRow,
};

function isRoutineAddition({ appRole, hasNamesake }) {
  return appRole === 'worker' && !hasNamesake;
}

function PreviewSummary({ preview }) {
  const { t } = useTranslation();
  const { additions, updates, roleChanges, errors, unchangedCount, ignoredColumnNames } = preview;
  const skippedCount = uniqBy(errors, (error) => error.rowNumber).length;

  return (
    <>
      <FigureTiles
        figures={[
          createCountFigure('staff.import.figures.additions', additions.length),
          createCountFigure('staff.import.figures.updates', updates.length),
          createAlertFigure('staff.import.figures.skipped', skippedCount),
        ]}
      />
      {roleChanges.length > 0 && (
        <Notice
          tone="warning"
          message={t('staff.import.roleChangeNotice', { count: roleChanges.length })}
        />
      )}
      {unchangedCount > 0 && (
        <Notice tone="success" message={t('staff.import.unchanged', { count: unchangedCount })} />
      )}
      {ignoredColumnNames.length > 0 && (
        <Notice
          message={t('staff.import.ignoredColumns', {
            count: ignoredColumnNames.length,
            names: formatList(ignoredColumnNames),
          })}
        />
      )}
    </>
  );
}

export function ImportPreviewList({ preview, roleChangeMemberIds, onChangeRoleChangeMemberIds }) {
  const { t } = useTranslation();
  const sections = useMemo(() => {
    const lists = { ...preview, additions: sortBy(preview.additions, [isRoutineAddition]) };
    const selectAllRoleChanges = () =>
      onChangeRoleChangeMemberIds(preview.roleChanges.map(({ memberId }) => memberId));
    return Object.keys(ROW_COMPONENTS).map((key) => ({
      key,
      title: t(`staff.import.sections.${key}`),
      data: lists[key].map((item, index) => ({ id: index, sectionKey: key, item })),
      ...(key === 'roleChanges' && {
        actionLabel: t('pickers.selectAll'),
        onAction: selectAllRoleChanges,
      }),
    }));
  }, [preview, onChangeRoleChangeMemberIds, t]);

  function renderRow({ item: { sectionKey, item } }) {
    const Row = ROW_COMPONENTS[sectionKey];
    if (Row !== RoleChangeRow) return <Row item={item} />;
    return (
      <RoleChangeRow
        item={item}
        isChecked={roleChangeMemberIds.includes(item.memberId)}
        onPress={() => onChangeRoleChangeMemberIds(xor(roleChangeMemberIds, [item.memberId]))}
      />
    );
  }

  return (
    <GroupedList
      sections={sections}
      renderItem={renderRow}
      ListHeaderComponent={<PreviewSummary preview={preview} />}
    />
  );
}
