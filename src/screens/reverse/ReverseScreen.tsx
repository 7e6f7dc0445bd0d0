import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
import { Screen } from '../../components/common/Screen';
import { AgeGradingChip } from '../../components/grading/AgeGradingChip';
import { useEnableAgeGrading } from '../../components/grading/useEnableAgeGrading';
import { Keypad } from '../../components/keypad/Keypad';
import { createClearKey } from '../../components/keypad/keys';
import { useDigitInput } from '../../components/keypad/useDigitInput';
import { DisciplinePicker } from '../../components/reverse/DisciplinePicker';
import { ReverseResult } from '../../components/reverse/ReverseResult';
import { getEvent } from '../../data/events';
import { resolveScoringParameters } from '../../data/resolveScoringParameters';
import { findDefaultAgeGrading } from '../../data/scorecards';
import type { CombinedEvent } from '../../domain/events/types';
import { getElement } from '../../domain/lists';
import { getMainEventId } from '../../domain/profile';
import { useCollection } from '../../hooks/useCollection';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';

const MAX_POINTS_LENGTH = 4;

export function ReverseScreen() {
  const profile = useCollection('profile');
  const today = useToday();
  const [event, setEvent] = useState(() => getEvent(getMainEventId(profile)));
  const [ageGrading, setAgeGrading] = useState(() => findDefaultAgeGrading(event, profile, today));
  const [rowIndex, setRowIndex] = useState(0);
  const [isHandTimed, setIsHandTimed] = useState(false);
  const [isEditing, setIsEditing] = useState(true);
  const pointsInput = useDigitInput('', MAX_POINTS_LENGTH);
  const enableAgeGrading = useEnableAgeGrading(setAgeGrading);

  const parameters = getElement(resolveScoringParameters(event, ageGrading), rowIndex);

  const selectRow = useLatestCallback((index: number) => {
    setRowIndex(index);
    pointsInput.selectText();
  });

  const selectEvent = useLatestCallback((nextEvent: CombinedEvent) => {
    setEvent(nextEvent);
    selectRow(0);
    setAgeGrading(null);
    if (nextEvent.category === 'masters') enableAgeGrading(nextEvent, today);
  });

  function editPoints() {
    pointsInput.selectText();
    setIsEditing(true);
  }

  const keypad = (
    <Keypad
      onCharacter={pointsInput.typeDigit}
      onBackspace={pointsInput.deleteDigit}
      onEnter={() => setIsEditing(false)}
      enterText={t('common.done')}
      sideKey={createClearKey(pointsInput.clearText)}
    />
  );

  const scoringOptions = (
    <ChipRow>
      <AgeGradingChip event={event} date={today} value={ageGrading} onChange={setAgeGrading} />
      {parameters.discipline.kind === 'track' && (
        <Chip
          testID="hand-time"
          role="switch"
          label={t('calculator.timing.chip')}
          isSelected={isHandTimed}
          onPress={() => setIsHandTimed(!isHandTimed)}
        />
      )}
    </ChipRow>
  );

  return (
    <Screen title={t('reverse.title')} keypad={isEditing && keypad}>
      <DisciplinePicker
        event={event}
        ageGrading={ageGrading}
        rowIndex={rowIndex}
        onEventChange={selectEvent}
        onRowChange={selectRow}
      />
      <ReverseResult
        event={event}
        parameters={parameters}
        isHandTimed={isHandTimed}
        scoringOptions={scoringOptions}
        pointsText={pointsInput.text}
        isEditing={isEditing}
        onPress={editPoints}
      />
    </Screen>
  );
}
