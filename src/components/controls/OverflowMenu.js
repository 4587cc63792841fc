import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../overlays/ActionSheet';
import { IconButton } from './IconButton';

/** A three-dot button that opens an `ActionSheet` of `items`. */
export function OverflowMenu({ items, title, label, style }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!items.some(Boolean)) return null;

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={label ?? t('common.moreOptions')}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <ActionSheet
        isVisible={isOpen}
        title={title}
        items={items}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
