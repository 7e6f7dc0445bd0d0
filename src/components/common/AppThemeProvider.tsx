import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { useProfile } from '../../hooks/useProfile';
import { themes } from '../../theme/colors';

export function AppThemeProvider({ children }: { children: ReactNode }) {
  const themeSetting = useProfile((profile) => profile.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;

  return (
    <ThemeProvider theme={themes[scheme]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
