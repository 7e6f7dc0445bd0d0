import upperFirst from 'lodash/upperFirst';
import { useMemo } from 'react';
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
import { Inset } from '../../common/Layout';
import { Screen } from '../../common/Screen';
import { MarkRowList } from '../../marks/MarkRowList';
import { ShowKeypadButton } from '../../marks/RowKeypad';
import { formatAge, formatBib } from '../formatCompetition';
import { CompetitionKeypad } from './CompetitionKeypad';
import { DisciplineMarkRow } from './DisciplineMarkRow';
import { createMarkCell, useCompetitionEntry } from './useCompetitionEntry';

type AthleteScorecardProps = { competition: Competition; athlete: Athlete };

const Summary = styled(Inset)`
  padding-bottom: ${spacing.md}px;
`;

export function AthleteScorecard({ competition, athlete }: AthleteScorecardProps) {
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
  const keypadEntry = useCompetitionEntry(competition.id, cells);
  const { entryStore, isKeypadVisible, selectRow, showKeypad } = keypadEntry;

  return (
    <Screen
      title={athlete.name}
      subtitle={upperFirst(
        joinDetails(formatBib(athlete.bib), formatAge(athlete.age, editionId), competition.name),
      )}
      isScrollable={false}
      keypad={
        isKeypadVisible && <CompetitionKeypad competition={competition} keypadEntry={keypadEntry} />
      }
      footer={!isKeypadVisible && <ShowKeypadButton onPress={showKeypad} />}
    >
      <Summary>
        <TotalSummary
          event={getEvent(eventId)}
          summary={summary}
          isCompact={isShortScreen && isKeypadVisible}
        />
      </Summary>
      <MarkRowList>
        {summary.rows.map((row, index) => (
          <DisciplineMarkRow
            key={index}
            parameters={row.parameters}
            entry={row.entry}
            points={row.points}
            index={index}
            isHandTimed={handTimedDisciplineIds.includes(row.parameters.discipline.id)}
            entryStore={entryStore}
            onSelect={selectRow}
          />
        ))}
      </MarkRowList>
    </Screen>
  );
}
