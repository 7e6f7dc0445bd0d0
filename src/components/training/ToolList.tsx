import { useNavigation } from '@react-navigation/native';
import Svg, { Path, type PathProps } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { t } from '../../i18n';
import type { ColorName } from '../../theme/colors';
import { IconBadge } from '../common/Badge';
import { TouchableCard } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Row, Stack } from '../common/Layout';
import { ScrollContent } from '../common/ScrollContent';
import { Text } from '../common/Text';

const SKETCH_SIZE = { width: 140, height: 56 };
const PYRAMID_SKETCH = {
  d: 'M10 50V42 M30 50V30 M50 50V18 M70 50V6 M90 50V18 M110 50V30 M130 50V42',
  strokeWidth: 12,
};
const PACE_SKETCH = { d: 'M4 22 L30 6 L56 26 L82 20 L108 50 L136 36', strokeWidth: 5 };

type ToolCardProps = {
  icon: IconName;
  color: ColorName;
  sketch: PathProps;
  title: string;
  description: string;
  onPress: () => void;
  testID: string;
};

function ToolCard({ icon, color, sketch, title, description, ...touchableProps }: ToolCardProps) {
  const { colors } = useTheme();
  return (
    <TouchableCard $gap="lg" {...touchableProps}>
      <Row $align="flex-start" $justify="space-between">
        <IconBadge icon={icon} color={color} />
        <Svg {...SKETCH_SIZE} aria-hidden>
          <Path
            {...sketch}
            fill="none"
            stroke={colors[color]}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </Row>
      <Stack $gap="xs">
        <Row $justify="space-between">
          <Text variant="title">{title}</Text>
          <Icon name="chevron-forward" size={18} color="muted" />
        </Row>
        <Text color="muted">{description}</Text>
      </Stack>
    </TouchableCard>
  );
}

export function ToolList() {
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <ToolCard
        testID="tool-generator"
        icon="shuffle"
        color="sprints"
        sketch={PYRAMID_SKETCH}
        title={t('training.generator.title')}
        description={t('training.generator.description')}
        onPress={() => navigation.navigate('RunGenerator')}
      />
      <ToolCard
        testID="tool-analysis"
        icon="analytics"
        color="distance"
        sketch={PACE_SKETCH}
        title={t('training.analysis.title')}
        description={t('training.analysis.description')}
        onPress={() => navigation.navigate('RunAnalysis')}
      />
    </ScrollContent>
  );
}
