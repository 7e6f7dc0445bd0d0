import { getDiscipline } from '../../../data/disciplines';
import { getYear } from '../../../domain/dates';
import { getElement } from '../../../domain/lists';
import { formatDelta, formatHundredths, formatTime } from '../../../domain/marks/formatMark';
import type { Profile } from '../../../domain/profile';
import type { Progression } from '../../../domain/records/progression';
import { isTotal, type Performance } from '../../../domain/records/types';
import { useCollection } from '../../../hooks/useCollection';
import { t } from '../../../i18n';
import { joinDetails } from '../../../i18n/formatText';
import { YearChart } from '../../charts/YearChart';
import { Card } from '../../common/Card';
import { Text } from '../../common/Text';
import { Headline } from '../Headline';
import {
  formatPerformanceInches,
  formatPerformanceTitle,
  formatPerformanceValue,
} from '../performances/formatPerformance';
import { useComparator } from '../performances/useComparator';

const GAIN_FORMATTERS = {
  points: formatDelta,
  metres: (gain: number) => t('marks.units.m', { value: `+${formatHundredths(gain)}` }),
  time: (gain: number) => `−${formatTime(gain)}`,
};

function getUnit(performance: Performance): keyof typeof GAIN_FORMATTERS {
  if (isTotal(performance)) return 'points';
  return getDiscipline(performance.disciplineId).kind === 'track' ? 'time' : 'metres';
}

/** A label has room for one unit, which is the profile's. */
function formatChartLabel(performance: Performance, profile: Profile): string {
  const inchesText = profile.units === 'imperial' && formatPerformanceInches(performance, profile);
  return inchesText || formatPerformanceValue(performance);
}

/** The best of a series, its gain on the first year, and the chart of every year. */
export function ProgressionCard({ progression }: { progression: Progression<Performance> }) {
  const profile = useCollection('profile');
  const { getRating } = useComparator();
  const { best, yearBests } = progression;
  const first = getElement(yearBests, 0);
  const gain = getRating(best) - getRating(first);
  const unit = getUnit(best);

  return (
    <Card $gap="sm">
      <Headline
        testID="progression-best"
        label={t('records.progression.best', {
          title: formatPerformanceTitle(best, profile),
          year: getYear(best.date),
        })}
        value={formatPerformanceValue(best)}
        unit={joinDetails(
          unit !== 'time' && t(`records.units.${unit}`),
          formatPerformanceInches(best, profile),
        )}
      >
        {gain > 0 && (
          <Text weight="semiBold" color="positive">
            {t('records.progression.gain', {
              gain: GAIN_FORMATTERS[unit](gain),
              year: getYear(first.date),
            })}
          </Text>
        )}
      </Headline>
      <YearChart
        values={yearBests.map((performance) => ({
          year: getYear(performance.date),
          value: getRating(performance),
          label: formatChartLabel(performance, profile),
        }))}
      />
      {yearBests.length === 1 && (
        <Text variant="caption" color="muted" align="center">
          {t('records.progression.oneYear')}
        </Text>
      )}
    </Card>
  );
}
