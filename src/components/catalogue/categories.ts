import type { Category } from '../../services/api/generatedApi';

export const CATEGORIES: Category[] = ['honeymoon', 'yatra', 'solo', 'group'];

export const CATEGORY_LABELS: Record<Category, string> = {
  honeymoon: 'Honeymoon',
  yatra: 'Yatra',
  solo: 'Solo',
  group: 'Group',
};
