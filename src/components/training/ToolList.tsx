import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n';
import type { ColorName } from '../../theme/colors';
import { IconBadge } from '../common/Badge';
import { TouchableCard } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Row, Stack } from '../common/Layout';
import { ScrollContent } from '../common/ScrollContent';
import { Text } from '../common/Text';

type ToolCardProps = {
  icon: IconName;
  color: ColorName;
  title: string;
  description: string;
  onPress: () => void;
  testID: string;
};

function ToolCard({ icon, color, title, description, ...touchableProps }: ToolCardProps) {
  return (
    <TouchableCard $gap="lg" {...touchableProps}>
      <Row $justify="space-between">
        <IconBadge icon={icon} color={color} />
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
      <Stack $gap="xs">
        <Text variant="title">{title}</Text>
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
        title={t('training.generator.title')}
        description={t('training.generator.description')}
        onPress={() => navigation.navigate('RunGenerator')}
      />
      <ToolCard
        testID="tool-analysis"
        icon="analytics"
        color="distance"
        title={t('training.analysis.title')}
        description={t('training.analysis.description')}
        onPress={() => navigation.navigate('RunAnalysis')}
      />
    </ScrollContent>
  );
}
