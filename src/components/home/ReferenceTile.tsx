import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HomeTile } from './HomeTile';

export function ReferenceTile() {
  const { t } = useTranslation();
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
