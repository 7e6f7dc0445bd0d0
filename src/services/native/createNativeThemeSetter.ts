import { NavigationBar } from 'expo-navigation-bar';
import { Appearance, Platform } from 'react-native';
import type { Services } from '../Services';

/** React Native styles Android's navigation bar only once, when it creates the activity. */
function updateNavigationBar() {
  if (Platform.OS === 'android') NavigationBar.setStyle('auto');
}

export function createNativeThemeSetter(): Services['setNativeTheme'] {
  Appearance.addChangeListener(updateNavigationBar);

  return (theme) => {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    updateNavigationBar();
  };
}
