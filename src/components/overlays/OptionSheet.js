import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { createSearch, joinDetails } from '../../utils';
import { SearchField } from '../controls/SearchField';
import { OptionRow } from '../controls/selectionRows';
import { Avatar } from '../display/Avatar';
import { VirtualList } from '../layout/lists';
import { EmptyState, NoMatchesState } from '../states/EmptyState';
import { BottomSheet } from './BottomSheet';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

function getOptionText({ label, description, keywords }) {
  return joinDetails(label, description, keywords);
}

function Option({ option, role, isChecked, onPress }) {
  return (
    <OptionRow
      role={role}
      label={option.label}
      description={option.description}
      left={option.avatarName ? <Avatar name={option.avatarName} /> : option.left}
      disabled={option.disabled}
      isChecked={isChecked(option.value)}
      onPress={() => onPress(option.value)}
    />
  );
}

/**
 * The body of the single and multiple pickers. A long list is searchable and virtualised.
 * `renderHeaderRight` receives the options that match the search.
 */
export function OptionSheet({
  options,
  role,
  isChecked,
  onPress,
  emptyMessage,
  renderHeaderRight,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const findOptions = useMemo(() => createSearch(options, getOptionText), [options]);
  const matches = useMemo(() => findOptions(query), [findOptions, query]);
  const isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;
  const optionProps = { role, isChecked, onPress };

  return (
    <BottomSheet
      isScrollable={!isSearchable}
      isPadded={false}
      headerRight={renderHeaderRight?.(matches)}
      {...sheetProps}
    >
      {options.length === 0 && (
        <EmptyState
          isPlain
          icon="playlist-remove"
          title={t('pickers.noOptions')}
          message={emptyMessage}
        />
      )}
      {isSearchable ? (
        <>
          <SearchField onSearch={setQuery} style={styles.search} />
          <VirtualList
            data={matches}
            keyExtractor={(option) => String(option.value)}
            renderItem={({ item }) => <Option option={item} {...optionProps} />}
            ListEmptyComponent={<NoMatchesState isPlain />}
            contentContainerStyle={styles.list}
          />
        </>
      ) : (
        options.map((option) => (
          <Option key={String(option.value)} option={option} {...optionProps} />
        ))
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  list: { paddingBottom: spacing.md },
});
