import * as v from 'valibot';
import { createTextSchema } from './text';

export interface Category {
  id: string;
  name: string;
  sortOrder: number;
  /** ISO 8601 time of the last edit. Reordering is not an edit. */
  updatedAt: string;
}

const MAX_CATEGORY_NAME_LENGTH = 30;

/** Issue messages are `FieldError` codes. */
export const categoryNameSchema = v.pipe(
  createTextSchema(MAX_CATEGORY_NAME_LENGTH, 'categoryNameTooLong'),
  v.nonEmpty('nameRequired'),
);
