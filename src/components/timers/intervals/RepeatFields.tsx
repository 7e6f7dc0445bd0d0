import styled from 'styled-components/native';
import { formatDuration } from '../../../domain/timers/duration';
import { MAX_INTERVAL_COUNT } from '../../../domain/timers/settings';
import type { Repeat } from '../../../domain/timers/types';
import { useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { getColor } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/tokens';
import { IconButton } from '../../common/IconButton';
import { Fill, Row } from '../../common/Layout';
import { ListCard } from '../../common/ListCard';
import { ListRow } from '../../common/ListRow';
import { NumberBadge } from '../../common/NumberBadge';
import { Text } from '../../common/Text';
import { DurationSheet } from '../DurationSheet';
import { formatStepName, getStepColor } from './describePlan';
import { AddRow, RoundCountRow } from './PlanRows';

type RepeatFieldsProps = { value: Repeat; onChange: (repeat: Repeat) => void };

const DurationBox = styled.View`
  padding: 6px ${spacing.md}px;
  border-radius: ${radii.sm}px;
  background-color: ${getColor('raised')};
`;

export function RepeatFields({ value: { intervalsS, roundCount }, onChange }: RepeatFieldsProps) {
  const openSheet = useOpenSheet();

  function removeInterval(index: number) {
    onChange({ roundCount, intervalsS: intervalsS.toSpliced(index, 1) });
  }

  function editInterval(index: number) {
    openSheet(
      <DurationSheet
        title={formatStepName({ kind: 'interval', index })}
        initialValue={intervalsS[index] ?? null}
        onSubmit={(durationS) =>
          onChange({ roundCount, intervalsS: intervalsS.toSpliced(index, 1, durationS) })
        }
      />,
    );
  }

  return (
    <ListCard>
      <RoundCountRow
        value={roundCount}
        onChange={(value) => onChange({ intervalsS, roundCount: value })}
      />
      {intervalsS.map((durationS, index) => (
        <Row key={index} $gap="xs">
          <Fill>
            <ListRow
              testID={`interval-${index}`}
              leading={
                <NumberBadge number={index + 1} color={getStepColor({ kind: 'interval', index })} />
              }
              title={formatStepName({ kind: 'interval', index })}
              trailing={
                <DurationBox>
                  <Text variant="title" isNumeric>
                    {formatDuration(durationS)}
                  </Text>
                </DurationBox>
              }
              onPress={() => editInterval(index)}
            />
          </Fill>
          {intervalsS.length > 1 && (
            <IconButton
              icon="close-circle"
              size={20}
              color="muted"
              label={t('timers.repeat.removeInterval', { number: index + 1 })}
              onPress={() => removeInterval(index)}
            />
          )}
        </Row>
      ))}
      {intervalsS.length < MAX_INTERVAL_COUNT && (
        <AddRow
          testID="interval-add"
          title={t('timers.repeat.addInterval')}
          onPress={() => editInterval(intervalsS.length)}
        />
      )}
    </ListCard>
  );
}
