import { useNavigation } from '@react-navigation/native';
import keyBy from 'lodash/keyBy';
import sumBy from 'lodash/sumBy';
import styled from 'styled-components/native';
import { getDiscipline } from '../../../data/disciplines';
import { getMainEvent } from '../../../data/records/equipment';
import { findMarkPoints, matchBestsToRows } from '../../../data/records/scoring';
import type { CombinedEvent } from '../../../domain/events/types';
import {
  findAthleteAgeGroup,
  getAdultAgeGroup,
  getEventAgeGroup,
} from '../../../domain/records/ageGroups';
import type { AgeGroup, Best } from '../../../domain/records/types';
import { useCollection, useCollectionSelector } from '../../../hooks/useCollection';
import { useProfile, useUpdateProfile } from '../../../hooks/useProfile';
import { useOpenSheet } from '../../../hooks/useSheet';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { joinDetails } from '../../../i18n/formatText';
import { spacing } from '../../../theme/tokens';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Row } from '../../common/Layout';
import { Text } from '../../common/Text';
import { EventPickerSheet } from '../../events/EventPickerSheet';
import { useCopyToTargets } from '../../targets/useCopyToTargets';
import { Headline } from '../Headline';
import {
  formatAgeGroup,
  formatEventName,
  formatMarkTitle,
} from '../performances/formatPerformance';

/** A longer list of missing disciplines uses their short names. */
const MAX_FULL_NAME_COUNT = 4;

// The negative margin aligns the buttons' labels with the card's text.
const Actions = styled(Row)`
  flex-wrap: wrap;
  margin: 0 -${spacing.md}px -${spacing.md}px;
`;

/** Without a date of birth, the age typed into the event's calculator decides the group. */
function useEventAgeGroup(event: CombinedEvent): AgeGroup {
  const today = useToday();
  const dateOfBirth = useProfile((profile) => profile.dateOfBirth);
  const typedAge = useCollectionSelector('drafts', (drafts) => drafts[event.id]?.ageGrading?.age);
  const typedGroup = typedAge === undefined ? undefined : getAdultAgeGroup(typedAge);
  return getEventAgeGroup(event, findAthleteAgeGroup(dateOfBirth, today) ?? typedGroup);
}

/** A separate component, so that typing in the calculator above re-renders only this button. */
function TargetsButton({ event, bests }: { event: CombinedEvent; bests: Best[] }) {
  const navigation = useNavigation();
  const copyToTargets = useCopyToTargets(event);

  function fillTargets() {
    copyToTargets(keyBy(bests, 'disciplineId'));
    navigation.navigate('Calculator', { eventId: event.id });
  }

  return (
    <Button
      testID="bests-as-targets"
      variant="link"
      isCompact
      label={t('records.bests.useAsTargets')}
      disabled={bests.length === 0}
      onPress={fillTargets}
    />
  );
}

/** The total that `bests` add up to in the main event. */
export function BestsTotalCard({ bests }: { bests: Best[] }) {
  const openSheet = useOpenSheet();
  const profile = useCollection('profile');
  const updateProfile = useUpdateProfile();
  const event = getMainEvent(profile);
  const eventId = event.id;
  const ageGroup = useEventAgeGroup(event);

  const rows = matchBestsToRows(bests, event, ageGroup, profile);
  const eventBests = rows.flatMap(({ best }) => best ?? []);
  const missingRows = rows.filter(({ best }) => !best);
  const missingNames = missingRows.map(({ context }) =>
    missingRows.length > MAX_FULL_NAME_COUNT
      ? getDiscipline(context.disciplineId).shortName
      : formatMarkTitle(context, profile),
  );
  const total = sumBy(eventBests, (best) => findMarkPoints({ ...best, eventId }, profile) ?? 0);
  const eventName = formatEventName(event, profile, formatAgeGroup({ ageGroup, eventId }, profile));
  const eventSheet = <EventPickerSheet onSelect={({ id }) => updateProfile({ mainEventId: id })} />;

  return (
    <Card $tone="accent">
      <Headline
        testID="bests-total"
        label={t('records.bests.total', { event: eventName })}
        value={String(total)}
        unit={joinDetails(
          t('records.units.points'),
          missingNames.length > 0 &&
            t('calculator.progress', { doneCount: eventBests.length, rowCount: rows.length }),
        )}
      />
      {missingNames.length > 0 && (
        <Text variant="caption" color="muted">
          {t('records.bests.missing', { names: missingNames.join(', ') })}
        </Text>
      )}
      <Actions $justify="space-between">
        <TargetsButton event={event} bests={eventBests} />
        <Button
          testID="bests-change-event"
          variant="link"
          isCompact
          label={t('records.bests.changeEvent')}
          onPress={() => openSheet(eventSheet)}
        />
      </Actions>
    </Card>
  );
}
