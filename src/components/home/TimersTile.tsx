import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HomeTile } from './HomeTile';

export function TimersTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HomeTile
      testID="home-tile-timers"
      icon="stopwatch"
      color="throws"
      title={t('timers.title')}
      subtitle={t('timers.tileSubtitle')}
      onPress={() => navigation.navigate('Timers', { screen: 'Stopwatch' })}
    />
  );
}
