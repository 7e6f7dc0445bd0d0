import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { previewEntry } from '../../domain/marks/entryState';
import { formatEntry } from '../../domain/marks/formatMark';
import { isMeasured, type MarkEntry } from '../../domain/marks/types';
import { scoreMark, type ScoringParameters } from '../../domain/scoring/scoreMark';
import { useRowInput, type EntryStore } from '../../hooks/useMarkEntry';
import { t } from '../../i18n';
import { formatRangeWarning } from '../../i18n/formatRangeWarning';
import { BLANK_TEXT, joinDetails } from '../../i18n/formatText';
import type { ColorName } from '../../theme/colors';
import { radii, spacing } from '../../theme/tokens';
import { Fill, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { MarkInputText } from './MarkInputText';
import { useActiveRowRef } from './MarkRowList';

export const POINTS_COLUMN_WIDTH = 48;

const TONE_COLORS = {
  plain: { background: 'transparent', detail: 'muted' },
  positive: { background: 'positiveTint', detail: 'positive' },
  negative: { background: 'negativeTint', detail: 'negative' },
} as const;

type MarkRowProps = {
  /** The suffix of the testIDs `row-`, `mark-` and `points-`. */
  id: string;
  title: string;
  detail: string;
  tone?: keyof typeof TONE_COLORS;
  parameters: ScoringParameters;
  entry: MarkEntry | undefined;
  points: number | null;
  /** The timing that typed input is previewed with. */
  isHandTimed: boolean;
  entryStore: EntryStore;
  index: number;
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

const Points = styled(Text)`
  min-width: ${POINTS_COLUMN_WIDTH}px;
`;

/** A row that the keypad fills. It previews the points of its input and shows errors and warnings. */
export function MarkRow({
  id,
  title,
  detail,
  tone = 'plain',
  parameters,
  entry,
  points,
  isHandTimed,
  entryStore,
  index,
  leading,
  trailing,
  accessory,
  onPress,
}: MarkRowProps) {
  const { isActive, input } = useRowInput(entryStore, index);
  const rowRef = useActiveRowRef(isActive);
  const { discipline } = parameters;
  const preview = input && previewEntry(input, discipline);
  const previewPoints = preview ? scoreMark(preview.mark, parameters, isHandTimed) : null;
  const displayedPoints = input ? previewPoints : points;
  const activeBorder = input?.error ? 'negative' : 'accent';

  function getMessage(): { text: string; color: ColorName } {
    if (input?.error) return { text: t(`marks.errors.${input.error}`), color: 'negative' };
    if (input && entry) return { text: '', color: 'muted' };
    const warning = isMeasured(entry) && formatRangeWarning(entry.mark, discipline);
    if (warning) return { text: joinDetails(warning, detail), color: 'accentText' };
    return { text: detail, color: TONE_COLORS[tone].detail };
  }
  const message = getMessage();
  const markTextProps = { testID: `mark-${id}`, variant: 'heading', weight: 'semiBold' } as const;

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
          <Text weight="semiBold" numberOfLines={2}>
            {title}
          </Text>
          {message.text ? (
            <Text variant="micro" color={message.color} role={input?.error ? 'alert' : undefined}>
              {message.text}
            </Text>
          ) : null}
        </Fill>
        {input || (isActive && !entry) ? (
          <MarkInputText {...markTextProps} text={input?.text ?? ''} discipline={discipline} />
        ) : (
          <Text {...markTextProps} color={entry ? 'text' : 'muted'} isNumeric>
            {entry ? formatEntry(entry, discipline.kind) : BLANK_TEXT}
          </Text>
        )}
        <Points
          testID={`points-${id}`}
          variant="heading"
          weight="extraBold"
          align="right"
          color={input || points === null ? 'muted' : 'text'}
          isNumeric
        >
          {displayedPoints ?? BLANK_TEXT}
        </Points>
        {trailing}
      </Content>
    </Container>
  );
}
