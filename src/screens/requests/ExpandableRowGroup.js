import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, RowGroup } from '../../components';

const INITIAL_ROW_COUNT = 7;
const ROW_COUNT_INCREMENT = 30;

/** A `RowGroup` inside a scrolling screen that renders a long list in steps. */
export function ExpandableRowGroup({ items, renderRow }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = items.length - rowCount;
  return (
    <RowGroup>
      {items.slice(0, rowCount).map(renderRow)}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t('requests.showMore', { count: Math.min(hiddenCount, ROW_COUNT_INCREMENT) })}
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </RowGroup>
  );
}
