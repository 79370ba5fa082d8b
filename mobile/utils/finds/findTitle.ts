import type { Find } from '@furrow/core';

import { i18n } from '../../i18n/i18n';

/** An untitled find is named by its category and number: "Coin 214". */
export function getFindTitle({
  title,
  category,
  findNumber,
}: Pick<Find, 'title' | 'category' | 'findNumber'>): string {
  return (
    title ||
    i18n.t('finds.untitled', {
      category: i18n.t(`finds.categories.singular.${category}`),
      findNumber,
    })
  );
}
