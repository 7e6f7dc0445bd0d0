import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { isMeasured } from '../../domain/marks/types';
import { useRowStatus } from '../../hooks/useEntryRow';
import { t } from '../../i18n';
import { formatRangeWarning } from '../../i18n/formatRangeWarning';
import { joinDetails } from '../../i18n/formatText';
import type { ColorName } from '../../theme/colors';
import { radii, spacing } from '../../theme/tokens';
import { Fill, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { MarkCells, type MarkCellsProps } from './MarkCells';
import { useActiveRowRef } from './MarkRowList';

const TONE_COLORS = {
  plain: { background: 'transparent', detail: 'muted' },
  positive: { background: 'positiveTint', detail: 'positive' },
  negative: { background: 'negativeTint', detail: 'negative' },
} as const;

type MarkRowProps = MarkCellsProps & {
  title: string;
  detail: string;
  tone?: keyof typeof TONE_COLORS;
  leading?: ReactNode;
  /** A column after the points. */
  trailing?: ReactNode;
  /** A separate control at the start of the row. */
  accessory?: ReactNode;
  onPress: () => void;
};

const Container = styled(Row)<{ $background: ColorName; $border: ColorName }>`
  margin: 1px ${spacing.sm}px;
  border-radius: ${radii.sm}px;
  border: 1.5px solid ${({ theme, $border }) => theme.colors[$border]};
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;

const Content = styled(Touchable)<{ $hasAccessory: boolean }>`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  min-height: 44px;
  padding: ${spacing.xs}px 7px;
  ${({ $hasAccessory }) => $hasAccessory && 'padding-left: 0;'}
`;

/** A row that the keypad fills. An error or a range warning takes the position of `detail`. */
export function MarkRow({
  title,
  detail,
  tone = 'plain',
  leading,
  trailing,
  accessory,
  onPress,
  ...cellProps
}: MarkRowProps) {
  const { id, parameters, entry, entryStore, index } = cellProps;
  const { isActive, error, isReplacingEntry } = useRowStatus(
    entryStore,
    index,
    entry !== undefined,
  );
  const rowRef = useActiveRowRef(isActive);
  const activeBorder = error ? 'negative' : 'accent';

  function getMessage(): { text: string; color: ColorName } {
    if (error) return { text: t(`marks.errors.${error}`), color: 'negative' };
    if (isReplacingEntry) return { text: '', color: 'muted' };
    const warning = isMeasured(entry) && formatRangeWarning(entry.mark, parameters.discipline);
    if (warning) return { text: joinDetails(warning, detail), color: 'accentText' };
    return { text: detail, color: TONE_COLORS[tone].detail };
  }
  const message = getMessage();

  return (
    <Container
      ref={rowRef}
      collapsable={false}
      $background={TONE_COLORS[tone].background}
      $border={isActive ? activeBorder : 'transparent'}
    >
      {accessory}
      <Content
        testID={`row-${id}`}
        aria-selected={isActive}
        onPress={onPress}
        $hasAccessory={Boolean(accessory)}
      >
        {leading}
        <Fill>
          <Text weight="semiBold" numberOfLines={3} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          {message.text ? (
            <Text variant="micro" color={message.color} role={error ? 'alert' : undefined}>
              {message.text}
            </Text>
          ) : null}
        </Fill>
        <MarkCells {...cellProps} isActive={isActive} />
        {trailing}
      </Content>
    </Container>
  );
}
