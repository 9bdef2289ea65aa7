import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../ui';

const PAGE_ROW_COUNT = 20;

/** Limits a list inside a scroll view, which mounts every row. `showMore` is null at the end. */
export function usePagedRows<Row>(
  rows: readonly Row[],
  initialRowCount = PAGE_ROW_COUNT,
): { visibleRows: Row[]; showMore: Action | null } {
  const { t } = useTranslation('mountain');
  const [rowCount, setRowCount] = useState(initialRowCount);
  const nextRowCount = Math.min(rows.length - rowCount, PAGE_ROW_COUNT);
  const showMore = {
    label: t('showMore', { rowCount: nextRowCount }),
    onPress: () => setRowCount(rowCount + PAGE_ROW_COUNT),
  };

  return { visibleRows: rows.slice(0, rowCount), showMore: nextRowCount > 0 ? showMore : null };
}
