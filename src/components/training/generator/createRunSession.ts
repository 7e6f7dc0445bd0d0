import { getElement } from '../../../domain/lists';
import { createRunItems } from '../../../domain/training/generateRun';
import type { RunPattern } from '../../../domain/training/runPatterns';
import type { RecoveryType, SessionContent } from '../../../domain/training/types';
import { t } from '../../../i18n';

/** Formats a pattern as "6 × 300 m" or "200-300-400 m". */
function formatPattern({ shape, distancesM }: RunPattern): string {
  const value =
    shape === 'straight'
      ? `${distancesM.length} × ${getElement(distancesM, 0)}`
      : distancesM.join('-');
  return t('marks.units.m', { value });
}

export function createRunSession(pattern: RunPattern, recoveryType: RecoveryType): SessionContent {
  const items = createRunItems(pattern, recoveryType);
  return { type: 'run', name: formatPattern(pattern), roundCount: 1, items };
}
