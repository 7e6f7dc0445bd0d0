import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { findMainEntry } from '../../domain/training/schedule';
import { useToday } from '../../hooks/useToday';
import { useScheduleEntries } from '../training/schedule/useScheduleEntries';
import { HomeTile } from './HomeTile';

export function TrainingTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mainEntry = findMainEntry(useScheduleEntries(useToday()));
  const status = mainEntry?.entry.completion ? 'done' : 'today';

  return (
    <HomeTile
      testID="home-tile-training"
      icon="barbell"
      color="jumps"
      title={t('training.title')}
      subtitle={
        mainEntry
          ? t(`training.tile.${status}`, { name: mainEntry.session.name })
          : t('training.tile.idle')
      }
      onPress={() => navigation.navigate('Training')}
    />
  );
}
