import { useMemo, type ReactNode } from 'react';
import { ThemeProvider, useTheme } from 'styled-components/native';
import { MAX_FIXED_FONT_SCALE } from '../../theme/tokens';

/** Limits the system text scale of `children`, which share a screen's height without scrolling. */
export function FontScaleLimit({ children }: { children: ReactNode }) {
  const theme = useTheme();
  const limitedTheme = useMemo(
    () => ({ ...theme, fontScale: Math.min(theme.fontScale, MAX_FIXED_FONT_SCALE) }),
    [theme],
  );
  return <ThemeProvider theme={limitedTheme}>{children}</ThemeProvider>;
}
