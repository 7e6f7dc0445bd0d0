import keyBy from 'lodash/keyBy';
import { getScorecardAgeGroup } from '../../../data/records/fromSets';
import { matchBestsToRows } from '../../../data/records/scoring';
import { scoreScorecard } from '../../../data/scorecards';
import { getYear } from '../../../domain/dates';
import type { CombinedEvent } from '../../../domain/events/types';
import { filterBests, findLatestSeason } from '../../../domain/records/bests';
import { BEST_TYPES } from '../../../domain/records/types';
import { useCollection } from '../../../hooks/useCollection';
import { useDraft } from '../../../hooks/useDraft';
import { t } from '../../../i18n';
import { joinDetails } from '../../../i18n/formatText';
import type { MenuItem } from '../../sheets/MenuSheet';
import { useCopyToTargets } from '../../targets/useCopyToTargets';

/** Returns a menu item for each type of best that has a mark with the draft's equipment. */
export function useBestTargetItems(event: CombinedEvent): MenuItem[] {
  const profile = useCollection('profile');
  const allBests = useCollection('bests');
  const { draft } = useDraft(event);
  const copyToTargets = useCopyToTargets(event);
  const ageGroup = getScorecardAgeGroup(draft, profile.dateOfBirth);
  const year = findLatestSeason(allBests) ?? getYear(draft.date);

  return BEST_TYPES.flatMap((type) => {
    const rows = matchBestsToRows(filterBests(allBests, type, year), event, ageGroup, profile);
    const bests = rows.flatMap(({ best }) => best ?? []);
    if (bests.length === 0) return [];

    const entries = keyBy(bests, 'disciplineId');
    return {
      testID: `fill-from-${type}`,
      icon: 'medal-outline',
      title: t(`records.bests.types.${type}.plural`, { year }),
      subtitle: joinDetails(
        bests.length < rows.length &&
          t('calculator.progress', { doneCount: bests.length, rowCount: rows.length }),
        t('marks.points', { count: scoreScorecard({ ...draft, entries }).total }),
      ),
      onPress: () => copyToTargets(entries),
    };
  });
}
