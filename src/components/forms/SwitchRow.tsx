import styled from 'styled-components/native';
import { radii } from '../../theme/tokens';
import { ListRow } from '../common/ListRow';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID?: string;
};

const Track = styled.View<{ $isOn: boolean }>`
  width: 48px;
  padding: 4px;
  align-items: ${({ $isOn }) => ($isOn ? 'flex-end' : 'flex-start')};
  border-radius: ${radii.pill}px;
  background-color: ${({ theme, $isOn }) => theme.colors[$isOn ? 'accent' : 'border']};
`;

const Thumb = styled.View<{ $isOn: boolean }>`
  width: 20px;
  height: 20px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme, $isOn }) => theme.colors[$isOn ? 'onAccent' : 'muted']};
`;

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      subtitleLineCount={0}
      onPress={() => onChange(!value)}
      trailing={
        <Track $isOn={value}>
          <Thumb $isOn={value} />
        </Track>
      }
    />
  );
}
