import * as v from 'valibot';
import { type Category, categoryNameSchema } from './category';
import type { FieldError } from './fieldError';

export type CategoryNameError = FieldError | 'duplicateName';

function getComparisonKey(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

/**
 * Validates `name` for the category `categoryId`, or for a new category when
 * it is omitted. Names that differ only in case are duplicates.
 */
export function findCategoryNameError(
  name: string,
  categories: readonly Category[],
  categoryId?: string,
): CategoryNameError | null {
  const result = v.safeParse(categoryNameSchema, name);
  if (!result.success) {
    return result.issues[0].message as FieldError;
  }
  const key = getComparisonKey(result.output);
  const isDuplicate = categories.some(
    other => other.id !== categoryId && getComparisonKey(other.name) === key,
  );
  return isDuplicate ? 'duplicateName' : null;
}
