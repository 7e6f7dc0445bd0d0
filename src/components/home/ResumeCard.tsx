import { useNavigation } from '@react-navigation/native';
import maxBy from 'lodash/maxBy';
import { getEvent } from '../../data/events';
import { scoreScorecard } from '../../data/scorecards';
import { formatMark } from '../../domain/marks/formatMark';
import { findRequiredImperialText } from '../../domain/marks/imperial';
import type { UnitSystem } from '../../domain/profile';
import { hasEntries } from '../../domain/scorecard/editScorecard';
import { findRequirement } from '../../domain/scorecard/findRequirement';
import type { ScorecardSummary } from '../../domain/scorecard/summarizeScorecard';
import type { Draft } from '../../domain/scorecard/types';
import { useCollectionWhileFocused } from '../../hooks/useCollectionWhileFocused';
import { useProfile } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatRowName } from '../../i18n/formatEquipment';
import { joinDetails } from '../../i18n/formatText';
import { ProgressBar } from '../calculator/ProgressBar';
import { TouchableCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { Fill, Row, Stack } from '../common/Layout';
import { Text } from '../common/Text';
import { MainEventCard } from './MainEventCard';

function findLatestDraft(drafts: Record<string, Draft>): Draft | undefined {
  return maxBy(Object.values(drafts).filter(hasEntries), 'updatedAt');
}

function describeNextStep(draft: Draft, summary: ScorecardSummary, units: UnitSystem): string {
  const [nextRow] = summary.remainingRows;
  if (!nextRow) return t('home.review');

  const requirement = findRequirement(draft, summary, getEvent(draft.eventId).sex);
  const nextText = t('home.next', { discipline: formatRowName(nextRow.parameters) });
  if (requirement?.outcome.kind !== 'mark') return nextText;

  const { discipline } = nextRow.parameters;
  const { mark } = requirement.outcome;
  return joinDetails(
    nextText,
    t('home.required', {
      mark: formatMark(mark, discipline.kind, requirement.isHandTimed),
      targetTotal: requirement.targetTotal,
    }),
    findRequiredImperialText(mark, discipline, units),
  );
}

/** Opens the most recently changed draft that has a mark, or the main event if there is none. */
export function ResumeCard() {
  const navigation = useNavigation();
  const units = useProfile((profile) => profile.units);
  const draft = findLatestDraft(useCollectionWhileFocused('drafts'));
  if (!draft) return <MainEventCard />;

  const event = getEvent(draft.eventId);
  const summary = scoreScorecard(draft);
  const { rows, total, doneCount, remainingRows, isWithdrawn } = summary;
  const status = remainingRows.length > 0 ? t('home.inProgress') : t('home.finished');

  return (
    <TouchableCard
      testID="home-resume"
      $tone="accent"
      $gap="sm"
      onPress={() => navigation.navigate('Calculator', { eventId: event.id })}
    >
      <Stack>
        <Row $gap="sm">
          <Fill>
            <Text variant="label" color="accentText">
              {joinDetails(isWithdrawn ? 'DNF' : status, event.name)}
            </Text>
          </Fill>
          <Icon name="arrow-forward" color="accentText" />
        </Row>
        <Row $gap="sm" $align="baseline">
          <Text variant="hero" isNumeric>
            {total}
          </Text>
          <Fill>
            <Text weight="semiBold" color="muted">
              {joinDetails(
                t('home.progress', { doneCount, rowCount: rows.length }),
                event.scoringStatus === 'estimated' && t('calculator.estimated'),
              )}
            </Text>
          </Fill>
        </Row>
      </Stack>
      <ProgressBar rows={rows} blankColor="accentBorder" />
      <Text variant="caption" weight="semiBold">
        {describeNextStep(draft, summary, units)}
      </Text>
    </TouchableCard>
  );
}
