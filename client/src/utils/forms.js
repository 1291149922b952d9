import { setIn } from 'formik';
import { roundTo } from '../../../core/numbers.js';

/** A number as a field shows it: unknown is blank, never "0". */
export const numberText = (value, decimals = 2) =>
  typeof value === 'number' ? String(roundTo(value, decimals)) : '';

/** formik errors, by path, from checking `value` against a zod schema. */
export function errorsOf(schema, value) {
  const issues = schema.safeParse(value).error?.issues ?? [];
  return issues.reduceRight((errors, { path, message }) => setIn(errors, path.join('.'), message), {});
}
