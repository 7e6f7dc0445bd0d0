import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n';
import { HomeTile } from './HomeTile';

export function TimersTile() {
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
