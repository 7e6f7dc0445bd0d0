import { useState } from 'react';
import { canGradeEvent } from '../../data/editions';
import type { CombinedEvent } from '../../domain/events/types';
import type { AgeGrading } from '../../domain/scoring/ageGrading';
import { useCloseSheet, useOpenSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { Fill, Row } from '../common/Layout';
import { Section } from '../common/Section';
import { PickerField } from '../forms/PickerField';
import { Sheet } from '../sheets/Sheet';
import { AgeSheet } from './AgeSheet';
import { EditionList } from './EditionList';

type AgeGradingSheetProps = {
  event: CombinedEvent;
  initialValue: AgeGrading;
  /** Receives a value that has every factor `event` needs, or null to turn grading off. */
  onSubmit: (ageGrading: AgeGrading | null) => void;
};

export function AgeGradingSheet({ event, initialValue, onSubmit }: AgeGradingSheetProps) {
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const [age, setAge] = useState(initialValue.age);
  const [editionId, setEditionId] = useState(initialValue.editionId);

  function submitValue(ageGrading: AgeGrading | null) {
    closeSheet();
    onSubmit(ageGrading);
  }

  return (
    <Sheet
      title={t('grading.title')}
      footer={
        <Row $gap="sm">
          <Button
            testID="grading-off"
            variant="secondary"
            label={t('grading.turnOff')}
            onPress={() => submitValue(null)}
          />
          <Fill>
            <Button
              testID="grading-apply"
              label={t('grading.apply')}
              disabled={!canGradeEvent(event, { age, editionId })}
              onPress={() => submitValue({ age, editionId })}
            />
          </Fill>
        </Row>
      }
    >
      <PickerField
        testID="grading-age"
        label={t('grading.age')}
        icon="keypad-outline"
        valueText={String(age)}
        onPress={() => openSheet(<AgeSheet initialAge={age} onSubmit={setAge} />)}
      />
      <Section title={t('grading.edition')}>
        <EditionList value={editionId} onChange={setEditionId} usage={{ event, ages: [age] }} />
      </Section>
    </Sheet>
  );
}
