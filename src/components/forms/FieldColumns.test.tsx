import { render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';
import { themes } from '../../theme/colors';
import { Text } from '../common/Text';
import { FieldColumns } from './FieldColumns';

function renderColumns(fontScale) {
  render(
    <ThemeProvider theme={{ ...themes.dark, fontScale }}>
      <FieldColumns>
        <Text>Date</Text>
        <Text>Age group</Text>
      </FieldColumns>
    </ThemeProvider>,
  );
}

test('puts fields side by side at the default text size', () => {
  renderColumns(1);

  expect(screen.root).toHaveStyle({ flexDirection: 'row' });
});

test('stacks fields with large text', () => {
  renderColumns(1.5);

  expect(screen.root).not.toHaveStyle({ flexDirection: 'row' });
});
