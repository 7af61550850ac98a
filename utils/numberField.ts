import * as v from 'valibot';

import type { NumberLimit } from '@/constants/limits';

const DECIMAL = /^(\d+[.,]?|\d*[.,]\d+)$/;
const SPACED_THOUSANDS = /^(\d) (\d{3})\b/;
const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;
const OVER_TWO_DECIMALS = /[.,]\d{2}\d*[1-9]/;
const MAX_TYPED_LENGTH = 40;

function rangeMessage({ label, min, max, unit, isWhole }: NumberLimit): string {
  const suffix = unit === undefined ? '' : unit === '%' ? unit : ` ${unit}`;
  return `${label} must be a ${isWhole ? 'whole ' : ''}number in the range ${min}–${max}${suffix}.`;
}

function withoutMarks(typed: string, marks: string[]): string {
  const text = typed.normalize('NFKC').trim().toLowerCase();
  for (const mark of marks.map((each) => each.toLowerCase())) {
    if (text.endsWith(mark)) return text.slice(0, -mark.length).trim();
    if (text.startsWith(mark)) return text.slice(mark.length).trim();
  }
  return text;
}

/**
 * A number as people type it: with a decimal comma or point, spaces around it, and its unit or one
 * of `marks` (a currency's sign and code) beside it.
 */
export function numberField(limit: NumberLimit, marks: string[] = limit.unit ? [limit.unit] : []) {
  const range = rangeMessage(limit);
  return v.config(
    v.pipe(
      v.string(),
      v.maxLength(MAX_TYPED_LENGTH, range),
      v.transform((typed) => withoutMarks(typed, marks).replace(SPACED_THOUSANDS, '$1$2')),
      v.regex(DECIMAL, range),
      v.check(
        (text) => !THOUSANDS_OR_DECIMAL.test(text),
        ({ input }) => `“${input}” could mean thousands or decimals. ${range}`,
      ),
      v.check(
        (text) => !OVER_TWO_DECIMALS.test(text),
        limit.isWhole ? range : `Use at most two decimals. ${range}`,
      ),
      v.transform((text) => Number(text.replace(',', '.'))),
      v.check((value) => !limit.isWhole || Number.isInteger(value), range),
      v.minValue(limit.min, range),
      v.maxValue(limit.max, range),
    ),
    { abortPipeEarly: true },
  );
}

/** Like `numberField`, but an empty field is null. */
export const optionalNumberField = (limit: NumberLimit, marks?: string[]) =>
  v.pipe(
    v.string(),
    v.transform((typed) => (typed.trim() === '' ? null : typed)),
    v.nullable(numberField(limit, marks)),
  );
