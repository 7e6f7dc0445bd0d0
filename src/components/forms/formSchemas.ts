import * as v from 'valibot';
import { t } from '../../i18n';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;

export function createOptionalTextSchema(maxLength: number) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(maxLength, () => t('common.validation.tooLong', { maxLength })),
  );
}

export function createRequiredTextSchema(maxLength: number) {
  return v.pipe(
    createOptionalTextSchema(maxLength),
    v.nonEmpty(() => t('common.validation.required')),
  );
}
