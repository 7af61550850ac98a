import presetFigures from '@/assets/presets.json';
import type { Category, DrinkType } from '@/types/model';

export const CATEGORIES: Record<Category, { label: string; commonSizesMl: number[] }> = {
  beer: { label: 'Beer', commonSizesMl: [330, 400, 500, 568] },
  cider: { label: 'Cider', commonSizesMl: [330, 400, 500, 568] },
  wine: { label: 'Wine', commonSizesMl: [120, 175, 250, 750] },
  spirits: { label: 'Spirits', commonSizesMl: [20, 25, 40, 80] },
  'long drink': { label: 'Long drink', commonSizesMl: [200, 275, 330, 500] },
};

export const CATEGORY_ORDER = Object.keys(CATEGORIES) as Category[];

export const PRESETS: DrinkType[] = presetFigures.map((preset) => ({
  ...preset,
  category: preset.category as Category,
  defaultPrice: null,
  isPreset: true,
  isFavourite: false,
  editedAt: null,
  deletedAt: null,
}));
