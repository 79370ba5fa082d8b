import { formatFindNumber, type Find } from '@furrow/core';

import { i18n } from '../../i18n/i18n';
import { formatNumber } from '../measureFormatters';

type LabeledFind = Pick<Find, 'category' | 'findNumber' | 'findNumberSuffix'>;

/** "No. 214", or the name of `category` for a find without a number. */
export function formatFindLabel(find: LabeledFind): string {
  const findNumber = formatFindNumber(find);
  return findNumber
    ? i18n.t('finds.number', { findNumber })
    : i18n.t(`finds.categories.singular.${find.category}`);
}

/** An untitled find is named by its category and number: "Coin 214". */
export function getFindTitle(find: LabeledFind & Pick<Find, 'title'>): string {
  if (find.title) return find.title;
  const category = i18n.t(`finds.categories.singular.${find.category}`);
  const findNumber = formatFindNumber(find);
  return findNumber ? i18n.t('finds.untitled', { category, findNumber }) : category;
}

/** "×6". Null for a single object. */
export function formatQuantity({ quantity }: Pick<Find, 'quantity'>): string | null {
  return quantity > 1 ? i18n.t('finds.quantity', { quantity: formatNumber(quantity) }) : null;
}
