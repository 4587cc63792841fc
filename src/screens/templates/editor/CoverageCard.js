import { getPatternCoverage, getTeamPatternEntry, isWholeWeekCycle } from '@rotaline/domain';
import { chunk, clamp, range } from 'es-toolkit';
import { t } from 'i18next';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Card, SectionHeader, Text, useField } from '../../../components';
import { formatHours } from '../../../utils';
import { AveragingNotice } from '../AveragingNotice';
import { formatTeamName, getEntrySymbol } from '../labels';
import { ShiftChart, useChartColumnCount } from '../ShiftChart';
import { CoverageNotice, PatternViolationNotices } from './patternNotices';
import { TeamOffsetsSheet } from './TeamOffsetsSheet';

// A cycle of this length fits on one line at any width.
const MAX_UNWRAPPED_DAY_COUNT = 10;

function createColumn(template, day) {
  const weekdayLines = isWholeWeekCycle(template) ? [t(`common.shortWeekdays.${day % 7}`)[0]] : [];
  return {
    lines: [...weekdayLines, day + 1],
    description: t('templates.editor.day', { number: day + 1 }),
  };
}

function createCoverageCell(hours) {
  const description = formatHours(hours);
  if (hours === 0) return { text: hours, tone: 'danger', description };
  if (hours === 24) return { text: hours, tone: 'success', description };
  return { text: clamp(Math.round(hours), 1, 23), tone: 'neutral', description };
}

function createRows(template, coverage, days) {
  const teamRows = template.teamOffsets.map((_, teamIndex) => ({
    key: teamIndex,
    label: formatTeamName(teamIndex),
    cells: days
      .map((day) => getTeamPatternEntry(template, teamIndex, day))
      .map((entry) => ({ ...getEntrySymbol(entry), description: entry.name })),
  }));
  const cells = days.map((day) => createCoverageCell(coverage.hoursByDay[day]));
  return [...teamRows, { key: 'coverage', label: t('templates.editor.cover'), cells }];
}

/** The team-by-day chart of the form's pattern, with its coverage and the limits that it breaks. */
export function CoverageCard({ control }) {
  const pattern = useWatch({ control, name: 'pattern' });
  const { value: teamOffsets, onChange } = useField({ control, name: 'teamOffsets' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const maxColumnCount = useChartColumnCount();

  const cycleDays = pattern.length;
  const template = { cycleDays, pattern, teamOffsets };
  const coverage = getPatternCoverage(template);
  const columnCount =
    cycleDays <= MAX_UNWRAPPED_DAY_COUNT ? cycleDays : Math.min(cycleDays, maxColumnCount);

  return (
    <Card>
      <SectionHeader
        title={t('templates.teamCount', { count: teamOffsets.length })}
        actionLabel={t('templates.editor.editTeams')}
        onAction={() => setIsSheetOpen(true)}
      />
      {chunk(range(cycleDays), columnCount).map((days) => (
        <ShiftChart
          key={days[0]}
          columnCount={columnCount}
          columns={days.map((day) => createColumn(template, day))}
          rows={createRows(template, coverage, days)}
        />
      ))}
      <Text variant="bodySmall" isMuted>
        {t('templates.editor.coverHelp')}
      </Text>
      <CoverageNotice template={template} coverage={coverage} />
      <PatternViolationNotices template={template} />
      <AveragingNotice template={template} />
      {isSheetOpen && (
        <TeamOffsetsSheet
          teamOffsets={teamOffsets}
          cycleDays={cycleDays}
          onChange={onChange}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
