import { useState } from 'react';
import styled from 'styled-components/native';
import type { Discipline } from '../../domain/events/types';
import { formatHundredths } from '../../domain/marks/formatMark';
import { QUARTER_GLYPHS } from '../../domain/marks/imperial';
import {
  createImperialInput,
  deleteImperialDigit,
  hasInchesOverflow,
  IMPERIAL_FIELDS,
  parseImperialInput,
  selectImperialField,
  selectQuarterCount,
  typeImperialDigit,
} from '../../domain/marks/imperialInput';
import type { MeasuredEntry } from '../../domain/marks/types';
import { scoreMark, type ScoringParameters } from '../../domain/scoring/scoreMark';
import { useCloseSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { formatRangeWarning } from '../../i18n/formatRangeWarning';
import { joinDetails } from '../../i18n/formatText';
import { spacing } from '../../theme/tokens';
import { TouchableCard } from '../common/Card';
import { Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';
import { Keypad } from '../keypad/Keypad';
import { createClearKey } from '../keypad/keys';
import { Sheet } from '../sheets/Sheet';

type ImperialSheetProps = {
  discipline: Discipline;
  /** Adds a preview of the points. */
  parameters?: ScoringParameters;
  /** The row's current mark, displayed in feet and inches until it is changed. */
  initialEntry?: MeasuredEntry;
  onSubmit: (entry: MeasuredEntry) => void;
};

const FieldCard = styled(TouchableCard)<{ $isActive: boolean }>`
  flex: 1;
  padding: ${spacing.md}px ${spacing.lg}px;
  border-color: ${({ theme, $isActive }) => theme.colors[$isActive ? 'accent' : 'border']};
`;

export function ImperialSheet({
  discipline,
  parameters,
  initialEntry,
  onSubmit,
}: ImperialSheetProps) {
  const closeSheet = useCloseSheet();
  const [input, setInput] = useState(() => createImperialInput(discipline, initialEntry));
  const entry = parseImperialInput(input, discipline, initialEntry);
  const rangeWarning = entry && formatRangeWarning(entry.mark, discipline);
  const otherField = input.activeField === 'feet' ? 'inches' : 'feet';

  function submitEntry() {
    if (hasInchesOverflow(input)) return;
    closeSheet();
    if (entry) onSubmit(entry);
  }

  return (
    <Sheet
      title={t('marks.imperial.title', { discipline: discipline.name })}
      keypad={
        <Keypad
          onCharacter={(digit) => setInput(typeImperialDigit(input, digit, discipline))}
          onBackspace={() => setInput(deleteImperialDigit(input))}
          onEnter={submitEntry}
          enterText={t('common.use')}
          sideKey={createClearKey(() => setInput(createImperialInput(discipline)))}
          rightKey={{
            testID: 'key-next-field',
            variant: 'function',
            text: t(`marks.imperial.${otherField}`),
            onPress: () => setInput(selectImperialField(input, otherField)),
          }}
        />
      }
    >
      <Row $gap="md" role="radiogroup">
        {IMPERIAL_FIELDS.map((field) => (
          <FieldCard
            key={field}
            testID={`imperial-${field}`}
            role="radio"
            aria-checked={field === input.activeField}
            onPress={() => setInput(selectImperialField(input, field))}
            $tone={field === input.activeField ? 'accent' : 'plain'}
            $isActive={field === input.activeField}
          >
            <Text variant="label">{t(`marks.imperial.${field}`)}</Text>
            <Text variant="stat" color={input[field] ? 'text' : 'muted'} isNumeric>
              {input[field] || '0'}
            </Text>
          </FieldCard>
        ))}
      </Row>
      <SegmentedControl
        label={t('marks.imperial.fraction')}
        options={QUARTER_GLYPHS.map((glyph, value) => ({ value, label: glyph || '0' }))}
        value={input.quarterCount}
        onChange={(quarterCount) => setInput(selectQuarterCount(input, quarterCount))}
      />
      <Row $gap="sm" $align="baseline" accessible aria-live="polite">
        <Text testID="imperial-metres" variant="display" color={entry ? 'text' : 'muted'} isNumeric>
          {formatHundredths(entry?.mark ?? 0)}
        </Text>
        <Text color="muted" weight="semiBold">
          {joinDetails(
            t('marks.metres'),
            entry && parameters && t('marks.points', { count: scoreMark(entry.mark, parameters) }),
          )}
        </Text>
      </Row>
      {hasInchesOverflow(input) && (
        <Notice severity="error" message={t('marks.imperial.inchesOverflow')} />
      )}
      {rangeWarning ? <Notice severity="warning" message={rangeWarning} /> : null}
    </Sheet>
  );
}
