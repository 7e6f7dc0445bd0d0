import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ListCard } from '../../components/common/ListCard';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { createRunSession } from '../../components/training/generator/createRunSession';
import { GeneratedRunActions } from '../../components/training/generator/GeneratedRunActions';
import { GeneratedRunCard } from '../../components/training/generator/GeneratedRunCard';
import { RangeRow } from '../../components/training/generator/RangeRow';
import { RecoveryTypeField } from '../../components/training/RecoveryTypeField';
import {
  findRunPatterns,
  generateRunPattern,
  type RunRanges,
} from '../../domain/training/generateRun';
import type { RecoveryType } from '../../domain/training/types';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';

const DEFAULT_RANGES: RunRanges = {
  totalDistanceM: { min: 1000, max: 2400 },
  repCount: { min: 4, max: 8 },
  repDistanceM: { min: 30, max: 2000 },
};

export function RunGeneratorScreen() {
  const { getRandomNumber } = useServices();
  const [ranges, setRanges] = useState(DEFAULT_RANGES);
  const [recoveryType, setRecoveryType] = useState<RecoveryType>('walk');
  const [pattern, setPattern] = useState(() => generateRunPattern(ranges, getRandomNumber));
  const session = pattern && createRunSession(pattern, recoveryType);
  const patternCount = findRunPatterns(ranges).length;

  function changeRanges(nextRanges: RunRanges) {
    setRanges(nextRanges);
    setPattern(generateRunPattern(nextRanges, getRandomNumber));
  }

  const footer = session && (
    <>
      <GeneratedRunActions content={session} />
      <Button
        testID="generate-again"
        icon="shuffle"
        label={t('training.generator.again')}
        disabled={patternCount === 1}
        onPress={() => setPattern(generateRunPattern(ranges, getRandomNumber, pattern))}
      />
    </>
  );

  return (
    <Screen
      title={t('training.generator.title')}
      subtitle={t('training.generator.fitCount', { count: patternCount })}
      footer={footer}
    >
      {session ? (
        <GeneratedRunCard pattern={pattern} session={session} recoveryType={recoveryType} />
      ) : (
        <Card testID="generated-none" role="alert" $tone="negative" $gap="xs">
          <Text variant="title">{t('training.generator.none.title')}</Text>
          <Text>{t('training.generator.none.message')}</Text>
        </Card>
      )}
      <ListCard>
        <RangeRow name="totalDistanceM" ranges={ranges} onChange={changeRanges} />
        <RangeRow name="repCount" ranges={ranges} onChange={changeRanges} />
        <RangeRow name="repDistanceM" ranges={ranges} onChange={changeRanges} />
      </ListCard>
      <RecoveryTypeField value={recoveryType} onChange={setRecoveryType} />
    </Screen>
  );
}
