import upperFirst from 'lodash/upperFirst';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import styled from 'styled-components/native';
import { resolveAthleteParameters } from '../../../data/competitions';
import { getEvent } from '../../../data/events';
import { applyTiming } from '../../../domain/competition/scoreAthlete';
import type { Athlete, Competition } from '../../../domain/competition/types';
import { summarizeScorecard } from '../../../domain/scorecard/summarizeScorecard';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { joinDetails } from '../../../i18n/formatText';
import { spacing } from '../../../theme/tokens';
import { TotalSummary } from '../../calculator/TotalSummary';
import { Button } from '../../common/Button';
import { Inset } from '../../common/Layout';
import { Screen } from '../../common/Screen';
import { useScrollToActiveRow } from '../../marks/useScrollToActiveRow';
import { formatAge, formatBib } from '../formatCompetition';
import { CompetitionKeypad } from './CompetitionKeypad';
import { DisciplineMarkRow } from './DisciplineMarkRow';
import { createMarkCell, useCompetitionEntry } from './useCompetitionEntry';

type AthleteScorecardProps = { competition: Competition; athlete: Athlete };

const Summary = styled(Inset)`
  padding-bottom: ${spacing.md}px;
`;

export function AthleteScorecard({ competition, athlete }: AthleteScorecardProps) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const { eventId, editionId, handTimedDisciplineIds } = competition;

  const rowParameters = useMemo(
    () => resolveAthleteParameters({ eventId, editionId }, athlete.age),
    [athlete.age, editionId, eventId],
  );
  const summary = useMemo(() => {
    const entries = applyTiming(athlete.entries, handTimedDisciplineIds);
    return summarizeScorecard({ entries, targets: {}, targetTotal: null }, rowParameters);
  }, [athlete.entries, handTimedDisciplineIds, rowParameters]);

  const cells = rowParameters.map(({ discipline }, index) =>
    createMarkCell(athlete, discipline, index),
  );
  const competitionEntry = useCompetitionEntry(competition.id, cells);
  const { markEntry, isKeypadVisible, selectCell, showKeypad } = competitionEntry;
  const { scrollViewProps, contentRef, activeRowRef } = useScrollToActiveRow(markEntry.activeIndex);

  return (
    <Screen
      title={athlete.name}
      subtitle={upperFirst(
        joinDetails(formatBib(athlete.bib), formatAge(athlete.age, editionId), competition.name),
      )}
      isScrollable={false}
      keypad={
        isKeypadVisible && (
          <CompetitionKeypad competition={competition} competitionEntry={competitionEntry} />
        )
      }
      footer={
        !isKeypadVisible && (
          <Button
            testID="keypad-show"
            variant="secondary"
            icon="keypad"
            isCompact
            label={t('marks.keypad.show')}
            onPress={showKeypad}
          />
        )
      }
    >
      <Summary>
        <TotalSummary
          event={getEvent(eventId)}
          summary={summary}
          isCompact={isShortScreen && isKeypadVisible}
        />
      </Summary>
      <ScrollView {...scrollViewProps}>
        <View ref={contentRef} collapsable={false}>
          {summary.rows.map((row, index) => {
            const isActive = index === markEntry.activeIndex;
            return (
              <View key={index} ref={isActive ? activeRowRef : null} collapsable={false}>
                <DisciplineMarkRow
                  parameters={row.parameters}
                  entry={row.entry}
                  points={row.points}
                  index={index}
                  isHandTimed={handTimedDisciplineIds.includes(row.parameters.discipline.id)}
                  isActive={isActive}
                  input={isActive ? markEntry.input : null}
                  onSelect={selectCell}
                />
              </View>
            );
          })}
        </View>
      </ScrollView>
    </Screen>
  );
}
