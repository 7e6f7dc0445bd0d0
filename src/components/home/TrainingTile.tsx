import { useNavigation } from '@react-navigation/native';
import { findMainScheduledSession } from '../../domain/training/schedule';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { useScheduledSessions } from '../training/schedule/useScheduledSessions';
import { HomeTile } from './HomeTile';

export function TrainingTile() {
  const navigation = useNavigation();
  const mainSession = findMainScheduledSession(useScheduledSessions(useToday()));
  const status = mainSession?.scheduledSession.completion ? 'done' : 'today';

  return (
    <HomeTile
      testID="home-tile-training"
      icon="barbell"
      color="jumps"
      title={t('training.title')}
      subtitle={
        mainSession
          ? t(`training.tile.${status}`, { name: mainSession.session.name })
          : t('training.tile.idle')
      }
      onPress={() => navigation.navigate('Training')}
    />
  );
}
