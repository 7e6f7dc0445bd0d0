import type { ReactNode } from 'react';
import { countDaysUntil, toCalendarDate } from '../../domain/dates';
import { useProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { formatExportDate } from './formatExportDate';
import { SummaryCard } from './SummaryCard';

export function LastExportCard({ children }: { children?: ReactNode }) {
  const lastExportedAt = useProfile((profile) => profile.lastExportedAt);
  const today = useToday();

  function formatElapsedDays(timestamp: number): string {
    const dayCount = countDaysUntil(today, toCalendarDate(timestamp));
    return t('backup.lastExport.daysAgo', { count: Math.max(dayCount, 0) });
  }

  const hasExported = lastExportedAt !== null;
  return (
    <SummaryCard
      testID="last-export"
      icon={hasExported ? 'shield-checkmark' : 'shield-outline'}
      color={hasExported ? 'positive' : 'accentText'}
      label={t('backup.lastExport.label')}
      value={hasExported ? formatElapsedDays(lastExportedAt) : t('backup.lastExport.never')}
      detail={hasExported ? formatExportDate(lastExportedAt) : undefined}
    >
      {children}
    </SummaryCard>
  );
}
