import { t } from '../../../i18n';

/** `dayCount` is the days until an upcoming competition starts; negative while it is under way. */
export function formatCountdown(dayCount: number): string {
  if (dayCount < 0) return t('calculator.day', { dayNumber: 1 - dayCount });
  if (dayCount === 0) return t('records.schedule.today');
  return t('records.schedule.countdown', { count: dayCount });
}
