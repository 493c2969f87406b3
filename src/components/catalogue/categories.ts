import { t } from '../../i18n/i18n';
import type { Category } from '../../services/api/generatedApi';

export const CATEGORIES: Category[] = ['honeymoon', 'yatra', 'solo', 'group'];

const CATEGORY_KEYS = {
  honeymoon: 'common.categoryHoneymoon',
  yatra: 'common.categoryYatra',
  solo: 'common.categorySolo',
  group: 'common.categoryGroup',
} as const;

export function getCategoryLabel(category: Category): string {
  return t(CATEGORY_KEYS[category]);
}
