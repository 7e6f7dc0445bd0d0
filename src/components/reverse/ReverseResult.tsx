import type { ReactNode } from 'react';
import type { CombinedEvent } from '../../domain/events/types';
import { formatMark } from '../../domain/marks/formatMark';
import { createRequiredEntry } from '../../domain/marks/imperial';
import { findRequiredMark, getPointsRange } from '../../domain/scoring/findRequiredMark';
import {
  getRaceDistanceM,
  scoreMark,
  type ScoringParameters,
} from '../../domain/scoring/scoreMark';
import { isBeyondWorldRecord } from '../../domain/scoring/worldRecord';
import { useProfile } from '../../hooks/useProfile';
import { useOpenSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { formatRangeWarning } from '../../i18n/formatRangeWarning';
import { joinDetails } from '../../i18n/formatText';
import { describeRow } from '../calculator/describeRow';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { RacePlan } from './RacePlan';
import { RequiredMarkCard } from './RequiredMarkCard';
import { ScoringTablePreview, ScoringTableSheet } from './ScoringTable';

type ReverseResultProps = {
  event: CombinedEvent;
  parameters: ScoringParameters;
  isHandTimed: boolean;
  /** The controls below the result card. */
  scoringOptions: ReactNode;
  pointsText: string;
  isEditing: boolean;
  onPress: () => void;
};

export function ReverseResult({
  event,
  parameters,
  isHandTimed,
  scoringOptions,
  ...cardProps
}: ReverseResultProps) {
  const openSheet = useOpenSheet();
  const units = useProfile((profile) => profile.units);
  const points = Number(cardProps.pointsText);
  const required = findRequiredMark(points, parameters, isHandTimed);

  if (required.kind !== 'mark') {
    const message =
      cardProps.pointsText === ''
        ? t('reverse.empty')
        : t(`reverse.${required.kind}`, getPointsRange(parameters, isHandTimed));
    return (
      <>
        <RequiredMarkCard {...cardProps} markText={null} detail="" />
        {scoringOptions}
        <Notice severity={required.kind === 'unreachable' ? 'warning' : 'info'} message={message} />
      </>
    );
  }

  const { mark } = required;
  const entry = { ...createRequiredEntry(mark, parameters.discipline, units), isHandTimed };
  const scoredPoints = scoreMark(mark, parameters, isHandTimed);
  const tableProps = { centerMark: mark, parameters, isHandTimed };

  return (
    <>
      <RequiredMarkCard
        {...cardProps}
        markText={formatMark(mark, parameters.discipline.kind, isHandTimed)}
        detail={joinDetails(
          describeRow(entry, parameters, units),
          scoredPoints !== points && t('marks.points', { count: scoredPoints }),
          isBeyondWorldRecord(mark, parameters, event.sex, isHandTimed)
            ? t('reverse.beyondRecord')
            : formatRangeWarning(mark, parameters.discipline),
        )}
      />
      {scoringOptions}
      {parameters.discipline.group === 'distance' ? (
        <RacePlan
          key={event.venue}
          race={{ time: mark, distanceM: getRaceDistanceM(parameters) }}
          venue={event.venue}
        />
      ) : (
        <ScoringTablePreview {...tableProps} />
      )}
      <Button
        testID="show-scoring-table"
        variant="secondary"
        label={t('reverse.showTable')}
        onPress={() => openSheet(<ScoringTableSheet {...tableProps} />)}
      />
    </>
  );
}
