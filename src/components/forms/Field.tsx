import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { t } from '../../i18n';
import { getColor, type ColorName } from '../../theme/colors';
import { radii } from '../../theme/tokens';
import { Row, Stack } from '../common/Layout';
import { Text } from '../common/Text';

export type FieldProps = { label: string; isOptional?: boolean; hint?: string; error?: string };

/** The filled rectangle of an input. */
export const FieldBox = styled(Row)<{ $borderColor: ColorName }>`
  min-height: 48px;
  border-radius: ${radii.md}px;
  border: 1px solid ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  background-color: ${getColor('raised')};
`;

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  isOptional,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  const message = error ?? hint;
  return (
    <Stack $gap="sm">
      <Text variant="label">{isOptional ? t('common.optional', { label }) : label}</Text>
      {children}
      {message ? (
        <Text
          variant="caption"
          color={error ? 'negative' : 'muted'}
          role={error ? 'alert' : 'note'}
        >
          {message}
        </Text>
      ) : null}
    </Stack>
  );
}
