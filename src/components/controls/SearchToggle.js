import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

/** A header button that opens and closes a search. `searchText` is null while it is closed. */
export function SearchToggle({ searchText, onChange }) {
  const { t } = useTranslation();
  const isOpen = searchText !== null;

  return (
    <IconButton
      icon={isOpen ? 'close' : 'magnify'}
      label={t(isOpen ? 'common.closeSearch' : 'common.search')}
      onPress={() => onChange(isOpen ? null : '')}
    />
  );
}
