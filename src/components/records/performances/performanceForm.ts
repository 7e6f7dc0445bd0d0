import isObject from 'lodash/isObject';
import * as v from 'valibot';
import { isTotal, type Performance } from '../../../domain/records/types';
import { t } from '../../../i18n';

/** The props of `MarkFields` and `TotalFields`. A zero mark or total in `value` is blank. */
export type PerformanceFieldsProps<T> = { value: T; error?: string; onChange: (value: T) => void };

function isFilled(performance: Performance): boolean {
  return (isTotal(performance) ? performance.total : performance.mark) > 0;
}

/** Validates `MarkFields` and `TotalFields`, whose only invalid state is a blank mark or total. */
export function createPerformanceSchema<T extends Performance>() {
  return v.pipe(
    v.custom<T>(isObject),
    v.check(
      (performance: T) => isFilled(performance),
      () => t('common.validation.required'),
    ),
  );
}
