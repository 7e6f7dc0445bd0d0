import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import styled from 'styled-components/native';
import { useServices } from '../../../hooks/useServices';
import type { ColorName } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/tokens';
import { Icon, type IconName } from '../../common/Icon';
import { Text } from '../../common/Text';
import { ReactionTime } from './ReactionTime';

const TONE_COLORS = {
  plain: { background: 'card', border: 'border', icon: 'accentText', title: 'text' },
  accent: {
    background: 'accentTint',
    border: 'accentBorder',
    icon: 'accentText',
    title: 'accentText',
  },
  positive: { background: 'positiveTint', border: 'border', icon: 'positive', title: 'positive' },
  negative: { background: 'negativeTint', border: 'border', icon: 'negative', title: 'negative' },
  flash: { background: 'accent', border: 'accent', icon: 'onAccent', title: 'onAccent' },
} as const;

export type PadContent = {
  tone: keyof typeof TONE_COLORS;
  icon: IconName;
  title: string;
  reactionMs?: number;
  message?: string;
};

type TouchPadProps = PadContent & {
  /** Receives the monotonic time at which the finger landed. Without it, touches are ignored. */
  onTouch?: (timeMs: number) => void;
  testID: string;
  children?: ReactNode;
};

const Container = styled.View<{ $background: ColorName; $border: ColorName }>`
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: ${spacing.sm}px;
  padding: ${spacing.lg}px;
  overflow: hidden;
  border-radius: ${radii.lg}px;
  border: 1px solid ${({ theme, $border }) => theme.colors[$border]};
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;

/** The large target of the sprint start and the reaction trainer, which also shows their state. */
export function TouchPad({
  tone,
  icon,
  title,
  reactionMs,
  message,
  onTouch,
  testID,
  children,
}: TouchPadProps) {
  const { clock } = useServices();
  const colors = TONE_COLORS[tone];

  const touchProps: ViewProps | undefined = onTouch && {
    role: 'button',
    onStartShouldSetResponder: () => true,
    // Unlike a press, this also reports a finger that lands while another rests on the pad.
    onResponderStart: ({ nativeEvent }) => onTouch(nativeEvent.timestamp),
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: () => onTouch(clock.getMonotonicTimeMs()),
  };

  return (
    <Container
      {...touchProps}
      testID={testID}
      accessible
      aria-live="polite"
      $background={colors.background}
      $border={colors.border}
    >
      <Icon name={icon} size={44} color={colors.icon} />
      <Text variant={tone === 'flash' ? 'giant' : 'stat'} align="center" color={colors.title}>
        {title}
      </Text>
      {reactionMs !== undefined && <ReactionTime reactionMs={reactionMs} variant="giant" />}
      {children}
      {message ? (
        <Text color="muted" align="center" maxFontSizeMultiplier={1.3}>
          {message}
        </Text>
      ) : null}
    </Container>
  );
}
