import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import { themes } from '../../theme/colors';

export function AppThemeProvider({ children }: { children: ReactNode }) {
  const { setNativeTheme } = useServices();
  const themeSetting = useProfile((profile) => profile.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const { fontScale } = useWindowDimensions();
  const theme = useMemo(() => ({ ...themes[scheme], fontScale }), [scheme, fontScale]);

  useEffect(() => setNativeTheme(themeSetting), [setNativeTheme, themeSetting]);

  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
