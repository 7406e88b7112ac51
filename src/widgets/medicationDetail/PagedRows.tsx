import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../shared/ui/Button';
import { RowGroup } from '../../shared/ui/RowGroup';

const PAGE_SIZE = 20;

type PagedRowsProps<Item> = { items: readonly Item[]; renderRow: (item: Item) => ReactElement };

/** Renders years of entries one page at a time. */
export function PagedRows<Item>({ items, renderRow }: PagedRowsProps<Item>) {
  const { t } = useTranslation('medicationDetail');
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <>
      <RowGroup>{items.slice(0, rowCount).map(renderRow)}</RowGroup>
      {items.length > rowCount && (
        <Button
          variant="plain"
          label={t('showEarlier')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
