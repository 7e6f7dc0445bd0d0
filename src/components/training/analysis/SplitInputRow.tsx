import { memo } from 'react';
import styled from 'styled-components/native';
import type { Discipline } from '../../../domain/events/types';
import { formatTime } from '../../../domain/marks/formatMark';
import type { Mark } from '../../../domain/marks/types';
import { createSplitDiscipline } from '../../../domain/training/runSplits';
import { useRowInput, useRowStatus } from '../../../hooks/useEntryRow';
import type { EntryStore } from '../../../hooks/useMarkEntry';
import { t } from '../../../i18n';
import { formatRangeWarning } from '../../../i18n/formatRangeWarning';
import type { ColorName } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/tokens';
import { IconButton } from '../../common/IconButton';
import { Fill, Row } from '../../common/Layout';
import { NumberBadge } from '../../common/NumberBadge';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { MarkInputText } from '../../marks/MarkInputText';
import { formatDistance } from '../formatSession';

export const SPLIT_ROW_HEIGHT = 56;

type SplitInputRowProps = {
  index: number;
  distanceM: number;
  /** Undefined in the row that adds a split. */
  time: Mark | undefined;
  entryStore: EntryStore;
  onSelect: (index: number) => void;
  onDelete: () => void;
};

const Container = styled(Row)<{ $border: ColorName }>`
  height: ${SPLIT_ROW_HEIGHT}px;
  margin: 0 ${spacing.sm}px;
  border-radius: ${radii.md}px;
  border: 1.5px solid ${({ theme, $border }) => theme.colors[$border]};
`;

const Content = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  align-self: stretch;
  gap: ${spacing.md}px;
  padding: 0 ${spacing.sm}px;
`;

type SplitTimeProps = Pick<SplitInputRowProps, 'index' | 'time' | 'entryStore'> & {
  discipline: Discipline;
};

/** Typing a digit renders only this. */
function SplitTime({ index, time, entryStore, discipline }: SplitTimeProps) {
  const input = useRowInput(entryStore, index);
  const text = input?.text ?? (time ? formatTime(time) : '');
  return <MarkInputText variant="title" discipline={discipline} text={text} />;
}

export const SplitInputRow = memo(function SplitInputRow({
  index,
  distanceM,
  time,
  entryStore,
  onSelect,
  onDelete,
}: SplitInputRowProps) {
  const { isActive, error, isReplacingEntry } = useRowStatus(entryStore, index, time !== undefined);
  const discipline = createSplitDiscipline(distanceM);
  const warning = time && !isReplacingEntry ? formatRangeWarning(time, discipline) : null;
  const message = error ? t(`marks.errors.${error}`) : warning;
  const activeBorder = error ? 'negative' : 'accent';

  return (
    <Container $border={isActive ? activeBorder : 'transparent'}>
      <Content
        testID={`split-input-${index}`}
        aria-selected={isActive}
        onPress={() => onSelect(index)}
      >
        <NumberBadge number={index + 1} color={isActive ? 'accent' : 'muted'} />
        <Fill>
          <Text weight="semiBold" maxFontSizeMultiplier={1.3}>
            {formatDistance(distanceM)}
          </Text>
          {message ? (
            <Text
              variant="micro"
              color={error ? 'negative' : 'accentText'}
              role="alert"
              numberOfLines={2}
              maxFontSizeMultiplier={1}
            >
              {message}
            </Text>
          ) : null}
        </Fill>
        <SplitTime index={index} time={time} entryStore={entryStore} discipline={discipline} />
      </Content>
      {isActive && time !== undefined && (
        <IconButton
          testID="split-delete"
          icon="trash-outline"
          size={20}
          color="negative"
          label={t('training.analysis.deleteSplit', { number: index + 1 })}
          onPress={onDelete}
        />
      )}
    </Container>
  );
});
