import { NavigationBar } from 'expo-navigation-bar';
import { Appearance, Platform } from 'react-native';
import { createNativeThemeSetter } from './createNativeThemeSetter';

jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));

const EXPECTED_STYLE_CALLS = Platform.OS === 'android' ? [['auto']] : [];

beforeEach(() => {
  NavigationBar.setStyle.mockClear();
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the %s theme as the %s colour scheme', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createNativeThemeSetter()(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test('restyles the navigation bar on Android when the setting changes', () => {
  createNativeThemeSetter()('dark');

  expect(NavigationBar.setStyle.mock.calls).toEqual(EXPECTED_STYLE_CALLS);
});

test('restyles the navigation bar on Android when the system theme changes', () => {
  const addChangeListener = jest.spyOn(Appearance, 'addChangeListener');
  createNativeThemeSetter();

  addChangeListener.mock.lastCall[0]({ colorScheme: 'dark' });

  expect(NavigationBar.setStyle.mock.calls).toEqual(EXPECTED_STYLE_CALLS);
});
