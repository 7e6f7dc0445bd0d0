import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { IconBadge } from '../../components/common/Badge';
import { Row } from '../../components/common/Layout';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Logo } from '../../components/common/Logo';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { HomeTile } from '../../components/home/HomeTile';
import { RecordsTile } from '../../components/home/RecordsTile';
import { ReferenceTile } from '../../components/home/ReferenceTile';
import { ResumeCard } from '../../components/home/ResumeCard';
import { RunningTimerCards } from '../../components/home/RunningTimerCards';
import { TimersTile } from '../../components/home/TimersTile';
import { TrainingTile } from '../../components/home/TrainingTile';
import { t } from '../../i18n';
import { spacing } from '../../theme/tokens';

const Header = styled(Row)`
  padding-top: ${spacing.md}px;
`;

export function HomeScreen() {
  const navigation = useNavigation();

  return (
    <Screen>
      <Header $gap="sm">
        <Logo size={32} />
        <Text variant="large" role="heading">
          {t('common.appName')}
        </Text>
      </Header>
      <RunningTimerCards />
      <ResumeCard />
      <ListCard>
        <ListRow
          testID="home-tile-calculators"
          leading={<IconBadge icon="calculator" />}
          title={t('events.title')}
          subtitle={t('events.tileSubtitle')}
          onPress={() => navigation.navigate('CalculatorList')}
        />
      </ListCard>
      <Row $gap="md" $align="stretch">
        <HomeTile
          testID="home-tile-reverse"
          icon="swap-horizontal"
          color="sprints"
          title={t('reverse.title')}
          subtitle={t('reverse.tileSubtitle')}
          onPress={() => navigation.navigate('Reverse')}
        />
        <RecordsTile />
      </Row>
      <Row $gap="md" $align="stretch">
        <TrainingTile />
        <TimersTile />
      </Row>
      <Row $gap="md" $align="stretch">
        <ReferenceTile />
        <HomeTile
          testID="home-tile-profile"
          icon="person"
          color="muted"
          title={t('profile.title')}
          subtitle={t('profile.tileSubtitle')}
          onPress={() => navigation.navigate('Profile')}
        />
      </Row>
    </Screen>
  );
}
