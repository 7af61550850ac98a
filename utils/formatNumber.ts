/** The one rounding rule, shared by what is shown and by the thresholds that judge it. */
export const roundTo = (value: number, decimals: number): number => Number(value.toFixed(decimals));

export const countOf = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

const moneyFormats: Record<string, Intl.NumberFormat> = {};

export function formatMoney(amount: number, currency: string): string {
  // A currency only relabels prices, so every one of them shows the same two decimals.
  moneyFormats[currency] ??= new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  return moneyFormats[currency].format(amount);
}

export const currencySymbol = (currency: string): string =>
  formatMoney(0, currency).replace(/[\d.\s]/g, '');

/** A stored number as the text of its form field. */
export const fieldText = (value: number | null): string => (value === null ? '' : String(value));

export const priceText = (price: number | null): string =>
  price === null || Number.isInteger(price) ? fieldText(price) : price.toFixed(2);
