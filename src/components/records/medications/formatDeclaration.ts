import compact from 'lodash/compact';
import type { Declaration } from '../../../domain/records/medications';
import type { Medication } from '../../../domain/records/types';
import { t } from '../../../i18n';
import { formatDate } from '../../../i18n/formatText';

export function formatPeriod({
  startDate,
  endDate,
}: Pick<Medication, 'startDate' | 'endDate'>): string {
  const start = formatDate(startDate);
  if (endDate === null) return t('records.medications.since', { start });
  if (endDate === startDate) return start;
  return t('records.medications.period', { start, end: formatDate(endDate) });
}

function formatMedication(medication: Medication): string {
  const { name, kind, dose, notes } = medication;
  const title = `${name} (${t(`records.kinds.${kind}`)})`;
  return compact([title, dose, formatPeriod(medication), notes]).join('\n');
}

export function formatDeclaration(declaration: Declaration): string {
  const heading = t('records.declaration.heading', { period: formatPeriod(declaration) });
  return [heading, ...declaration.medications.map(formatMedication)].join('\n\n');
}
