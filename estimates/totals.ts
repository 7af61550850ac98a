import type { DrinkEntry } from '@/types/model';

import { totalGrams } from './amounts';

/** A sum of values that may be unknown. It is null when all of them are. */
export interface PartialSum {
  value: number | null;
  isIncomplete: boolean;
}

export interface Totals {
  grams: number;
  kcal: PartialSum;
  cost: PartialSum;
}

/** Adds whole hundredths, so that money stays exact. */
function sumOf(entries: readonly DrinkEntry[], field: 'kcal' | 'price'): PartialSum {
  let hundredths = 0;
  let unknown = 0;
  for (const entry of entries) {
    const value = entry[field];
    if (value === null) unknown += 1;
    else hundredths += Math.round(value * 100) * entry.quantity;
  }
  const isAllUnknown = unknown > 0 && unknown === entries.length;
  return {
    value: isAllUnknown ? null : hundredths / 100,
    isIncomplete: unknown > 0 && !isAllUnknown,
  };
}

export const totalsOf = (entries: readonly DrinkEntry[]): Totals => ({
  grams: totalGrams(entries),
  kcal: sumOf(entries, 'kcal'),
  cost: sumOf(entries, 'price'),
});
