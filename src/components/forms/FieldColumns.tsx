import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { MAX_FIXED_FONT_SCALE } from '../../theme/tokens';
import { EqualColumns } from '../common/EqualColumns';
import { Stack } from '../common/Layout';

/** Puts fields side by side, or stacks them with large text, which would wrap their labels. */
export function FieldColumns({ children }: { children: ReactNode }) {
  const { fontScale } = useTheme();
  if (fontScale > MAX_FIXED_FONT_SCALE) return <Stack $gap="md">{children}</Stack>;
  return <EqualColumns>{children}</EqualColumns>;
}
