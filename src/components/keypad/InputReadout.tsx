import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

type InputReadoutProps = {
  label: string;
  hint: string;
  /** Replaces `hint`, and is announced to screen readers. */
  error?: string | null;
  /** The input's text. */
  children: ReactNode;
};

/** A card that displays keypad input, with a message below it. */
export function InputReadout({ label, hint, error, children }: InputReadoutProps) {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <>
      <Card $tone={error ? 'negative' : 'accent'} accessible aria-live="polite">
        <Text variant="label" align="center">
          {label}
        </Text>
        {children}
      </Card>
      <Text variant="caption" align="center" color={error ? 'negative' : 'muted'}>
        {error ?? hint}
      </Text>
    </>
  );
}
