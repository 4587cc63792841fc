import { sortBy } from 'es-toolkit';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import { getDistinctShortNames } from '../../../utils';
import { DragSource } from '../drag/DragSource';
import { DRAGGABLE_PRESS_PROPS } from '../drag/longPress';
import { PersonChip } from './PersonChip';

const COLLAPSED_MEMBER_COUNT = 6;

/** The chips of a card: overlaps first, then the viewer. One gesture serves all of them. */
export function CardPeople({ shift, ownMemberId, isEditable, onPressPerson }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const pressedItemRef = useRef(null);
  const shortNames = getDistinctShortNames(shift.memberNames);
  const memberIds = sortBy(shift.memberIds, [
    (id) => !shift.overlappingMemberIds.includes(id),
    (id) => id !== ownMemberId,
  ]);
  // A draft card has no fill, and a chip's fill is almost the colour of the screen.
  const isOutlined = shift.status === 'draft';
  const hiddenCount = memberIds.length - COLLAPSED_MEMBER_COUNT;

  function setPressedItem(item = null) {
    pressedItemRef.current = item;
  }

  function renderChip(id) {
    const item = { member: { id, name: shift.memberNames[id] }, fromShift: shift };
    const appearance = shift.overlappingMemberIds.includes(id)
      ? {
          tone: 'warning',
          icon: 'layers',
          accessibilityLabel: t('roster.card.overlapLabel', item.member),
        }
      : { tone: id === ownMemberId ? 'info' : undefined, accessibilityLabel: item.member.name };
    const editProps = isEditable && {
      ...DRAGGABLE_PRESS_PROPS,
      hasHandle: true,
      accessibilityHint: t('roster.card.chipHint'),
      onPress: () => onPressPerson(item),
      onPressIn: () => setPressedItem(item),
    };
    return (
      <PersonChip
        key={id}
        label={id === ownMemberId ? t('roster.card.you') : shortNames[id]}
        isOutlined={isOutlined}
        {...appearance}
        {...editProps}
      />
    );
  }

  const chips = (
    <>
      {(isExpanded ? memberIds : memberIds.slice(0, COLLAPSED_MEMBER_COUNT)).map(renderChip)}
      {hiddenCount > 0 && (
        <PersonChip
          label={
            isExpanded ? t('roster.card.showFewer') : t('common.moreCount', { count: hiddenCount })
          }
          accessibilityLabel={
            isExpanded ? undefined : t('roster.card.showAll', { count: memberIds.length })
          }
          isOutlined={isOutlined}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );

  if (!isEditable) return <View style={styles.chips}>{chips}</View>;
  return (
    <DragSource
      gestureTestId={`drag-from-${shift.id}`}
      getItem={() => pressedItemRef.current}
      onTouchFinish={setPressedItem}
      style={styles.chips}
    >
      {chips}
    </DragSource>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
