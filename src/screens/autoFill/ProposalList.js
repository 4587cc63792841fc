import { getDistinctNames } from '@rotaline/domain';
import { keyBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Notice, SegmentedControl, Text } from '../../components';
import { sortByName } from '../../utils';
import { FilledShiftRow, SuggestionRow, UnfilledShiftRow } from './proposalRows';
import { ProposalSummary } from './ProposalSummary';

function indexMembers(members) {
  const distinctNames = getDistinctNames(members);
  return keyBy(
    sortByName(members).map((member, sortIndex) => ({
      ...member,
      sortIndex,
      distinctName: distinctNames[member.id],
    })),
    (member) => member.id,
  );
}

function createFilledSection({ shift, suggestions }, membersById) {
  const keptCount = suggestions.filter(({ isDropped }) => !isDropped).length;
  const suggestionItems = suggestions
    .map((suggestion) => ({
      id: suggestion.id,
      suggestion,
      member: membersById[suggestion.memberId],
    }))
    .sort((first, second) => first.member.sortIndex - second.member.sortIndex);
  const shiftItem = { id: shift.id, shift, assignedCount: shift.assignedCount + keptCount };
  return { key: shift.id, data: [shiftItem, ...suggestionItems] };
}

function createUnfilledSection(unfilledShift) {
  return { key: unfilledShift.shiftId, data: [{ id: 'unfilled', unfilledShift }] };
}

function ProposalRow({ item, onToggle }) {
  const { suggestion, member, unfilledShift, shift, assignedCount } = item;
  if (unfilledShift) return <UnfilledShiftRow {...unfilledShift} />;
  if (suggestion)
    return <SuggestionRow suggestion={suggestion} member={member} onToggle={onToggle} />;
  return <FilledShiftRow shift={shift} assignedCount={assignedCount} />;
}

/** Lists the suggestions and the shifts that stay understaffed, on two tabs when there are both. */
export function ProposalList({ header, preview, members, onToggle }) {
  const { t } = useTranslation();
  const { filledShifts, unfilledShifts, assignments, droppedCount, vacancyCount } = preview;
  const [selectedTab, setSelectedTab] = useState('suggested');
  const membersById = useMemo(() => indexMembers(members), [members]);

  const tabs = [
    { value: 'suggested', count: assignments.length + droppedCount },
    { value: 'unfilled', count: vacancyCount - droppedCount },
  ].filter(({ count }) => count > 0);
  const tab = tabs.length > 1 ? selectedTab : tabs[0].value;
  const sections =
    tab === 'suggested'
      ? filledShifts.map((filledShift) => createFilledSection(filledShift, membersById))
      : unfilledShifts.map(createUnfilledSection);

  return (
    <GroupedList
      sections={sections}
      renderItem={({ item }) => <ProposalRow item={item} onToggle={onToggle} />}
      ListHeaderComponent={
        <>
          {header}
          <ProposalSummary preview={preview} />
          {tabs.length > 1 && (
            <SegmentedControl
              options={tabs.map(({ value, count }) => ({
                value,
                label: t(`autoFill.tabs.${value}`, { count }),
              }))}
              value={tab}
              onChange={setSelectedTab}
            />
          )}
          {filledShifts.length === 0 && (
            <Notice tone="warning" message={t('autoFill.nobodyFits')} />
          )}
          <Text variant="bodySmall" isMuted>
            {t(`autoFill.hints.${tab}`)}
          </Text>
        </>
      }
    />
  );
}
