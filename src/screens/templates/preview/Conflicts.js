import { selectErrors } from '@rotaline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Notice, Pill, RadioGroup, RowGroup, SectionHeader } from '../../../components';
import { RULE_ICONS } from '../../../components/shifts';
import { useSession } from '../../../hooks';
import { AveragingNotice } from '../AveragingNotice';
import { describeConflictRow, listConflictRows } from './conflictRows';
import { ConflictSheet } from './ConflictSheet';

function ConflictRow({ groups, overriddenKeys, disabled, onPress }) {
  const { t } = useTranslation();
  const { constraints } = useSession();
  const [{ ruleName, severity }] = groups;
  const count = groups.filter(({ key }) => overriddenKeys.has(key)).length;
  const statusKey = count === groups.length ? 'overridden' : 'partlyOverridden';
  return (
    <ListRow
      icon={RULE_ICONS[ruleName]}
      tone={severity === 'error' ? 'danger' : 'warning'}
      title={t(`rules.${ruleName}.title`)}
      titleAccessory={
        count > 0 && <Pill tone="warning" label={t(`templates.preview.${statusKey}`, { count })} />
      }
      subtitle={describeConflictRow(groups, constraints)}
      disabled={disabled}
      onPress={severity === 'error' ? onPress : undefined}
    />
  );
}

/** The preview's conflicts, and the choice between leaving their positions vacant and overriding. */
export function Conflicts({ preview, template, draftPreview }) {
  const { t } = useTranslation();
  const { conflictGroups, vacancyCount, overrideCount, emptiedShiftCount, clockChangeDate } =
    preview;
  const { choice, overrides, isCommitting, selectChoice, replaceOverride } = draftPreview;
  const [openGroups, setOpenGroups] = useState(null);
  const rows = listConflictRows(conflictGroups);
  const overriddenKeys = new Set(overrides.flatMap(({ groupKeys }) => groupKeys));
  const errorGroups = selectErrors(rows.flat());
  const overrideHelpKey = overrides.length > 0 ? 'overrideStatus' : 'overrideHelp';
  const choiceOptions = [
    {
      value: 'leaveVacant',
      label: t('templates.preview.leaveVacant', { count: vacancyCount + overrideCount }),
    },
    {
      value: 'override',
      label: t('templates.preview.override'),
      description:
        choice === 'override'
          ? t(`templates.preview.${overrideHelpKey}`, { overrideCount, vacancyCount })
          : undefined,
    },
  ];

  function changeChoice(newChoice) {
    selectChoice(newChoice);
    const hasOneRule = errorGroups.every(({ ruleName }) => ruleName === errorGroups[0].ruleName);
    if (newChoice === 'override' && hasOneRule) setOpenGroups(errorGroups);
  }

  function submitOverride(override) {
    replaceOverride(
      openGroups.map(({ key }) => key),
      override,
    );
    setOpenGroups(null);
  }

  return (
    <>
      <SectionHeader title={t('templates.preview.conflictsTitle')} />
      {emptiedShiftCount > 0 && (
        <Notice
          tone="danger"
          title={t('templates.preview.emptiedTitle', { count: emptiedShiftCount })}
          message={choice === null && t('templates.preview.emptiedMessage')}
        />
      )}
      <RowGroup>
        {rows.map((groups) => (
          <ConflictRow
            key={groups[0].key}
            groups={groups}
            overriddenKeys={overriddenKeys}
            disabled={isCommitting}
            onPress={() => setOpenGroups(groups)}
          />
        ))}
      </RowGroup>
      {template && <AveragingNotice template={template} />}
      {clockChangeDate ? (
        <Notice
          icon="clock-outline"
          message={t('templates.preview.clockChange', { date: clockChangeDate })}
        />
      ) : null}
      {errorGroups.length > 0 && (
        <RowGroup>
          <RadioGroup
            label={t('templates.preview.conflictsTitle')}
            options={choiceOptions}
            value={choice}
            disabled={isCommitting}
            onChange={changeChoice}
          />
        </RowGroup>
      )}
      {openGroups && (
        <ConflictSheet
          groups={openGroups}
          overrides={overrides}
          onSubmit={submitOverride}
          onDismiss={() => setOpenGroups(null)}
        />
      )}
    </>
  );
}
