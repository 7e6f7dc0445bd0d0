import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n';
import { HomeTile } from './HomeTile';

export function ReferenceTile() {
  const navigation = useNavigation();
  return (
    <HomeTile
      testID="home-tile-reference"
      icon="book"
      color="distance"
      title={t('reference.title')}
      subtitle={t('reference.tileSubtitle')}
      onPress={() => navigation.navigate('Reference')}
    />
  );
}
