import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { RowGroupItem } from './RowGroup';
import { ScreenPaddingContext } from './ScreenPaddingContext';
import { SectionHeader } from './SectionHeader';

// FlashList anchors to the first visible item by default, which hides items inserted above it.
const NO_SCROLL_ANCHOR = { disabled: true };

function getItemId(item) {
  return item.id;
}

/** A FlashList with the screen's padding. `hasFab` leaves room for the create button. */
export function VirtualList({ hasFab = false, ...listProps }) {
  return (
    <ScreenPaddingContext value>
      <FlashList
        keyExtractor={getItemId}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        contentContainerStyle={hasFab ? styles.contentWithFab : styles.content}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponentStyle={styles.footer}
        {...listProps}
      />
    </ScreenPaddingContext>
  );
}

function CardSeparator() {
  return <View style={styles.cardSeparator} />;
}

/** A virtualised list whose items are separate cards. */
export function CardList(listProps) {
  return <VirtualList ItemSeparatorComponent={CardSeparator} {...listProps} />;
}

function flattenSections(sections, keyExtractor) {
  return sections
    .filter((section) => section.data.length > 0)
    .flatMap(({ key, data, ...header }, sectionIndex) => {
      const sectionKey = key ?? header.title;
      const rows = data.map((item, index) => ({
        id: `${sectionKey}/${keyExtractor(item, index)}`,
        type: 'row',
        item,
        index,
        isLast: index === data.length - 1,
      }));
      if (header.title) return [{ id: sectionKey, type: 'header', header }, ...rows];
      return sectionIndex > 0 ? [{ id: sectionKey, type: 'separator' }, ...rows] : rows;
    });
}

/**
 * A virtualised `RowGroup`. It takes `data`, or `sections` of `{ key, data, ...SectionHeader props }`.
 * Empty sections are omitted.
 */
export function GroupedList({
  data,
  sections,
  renderItem,
  keyExtractor = getItemId,
  ...listProps
}) {
  const entries = useMemo(
    () => flattenSections(sections ?? [{ key: 'all', data }], keyExtractor),
    [data, sections, keyExtractor],
  );

  function renderEntry({ item: entry, index }) {
    if (entry.type === 'separator') return <CardSeparator />;
    if (entry.type === 'header') {
      return (
        <SectionHeader
          {...entry.header}
          style={[styles.section, index > 0 && styles.laterSection]}
        />
      );
    }
    return (
      <RowGroupItem isFirst={entry.index === 0} isLast={entry.isLast}>
        {renderItem({ item: entry.item, index: entry.index })}
      </RowGroupItem>
    );
  }

  return (
    <VirtualList
      data={entries}
      renderItem={renderEntry}
      getItemType={(entry) => entry.type}
      {...listProps}
    />
  );
}

const contentPadding = { paddingHorizontal: spacing.lg, paddingTop: spacing.xs };

const styles = StyleSheet.create({
  content: { ...contentPadding, paddingBottom: spacing.xl },
  contentWithFab: { ...contentPadding, paddingBottom: sizes.fabClearance },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  cardSeparator: { height: spacing.md },
  section: { marginBottom: 0, paddingBottom: 6 },
  laterSection: { paddingTop: spacing.md },
});
