import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';
import { themes } from '../../theme/colors';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

test('renders its children again after a render error is reset', () => {
  jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function Child() {
    if (shouldThrow) throw new Error('render failed');
    return <Text>Content</Text>;
  }
  render(
    <ThemeProvider theme={{ ...themes.dark, fontScale: 1 }}>
      <ErrorBoundary onReset={() => (shouldThrow = false)}>
        <Child />
      </ErrorBoundary>
    </ThemeProvider>,
  );

  fireEvent.press(screen.getByText('Back to Home'));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
