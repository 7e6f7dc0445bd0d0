import { useNavigation } from '@react-navigation/native';
import { BackupSection } from '../../components/backup/BackupSection';
import { IconBadge } from '../../components/common/Badge';
import { Stack } from '../../components/common/Layout';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { AthleteFields } from '../../components/profile/AthleteFields';
import { PreferenceFields } from '../../components/profile/PreferenceFields';
import { t } from '../../i18n';

export function ProfileScreen() {
  const navigation = useNavigation();

  return (
    <Screen title={t('profile.title')}>
      <Stack $gap="lg">
        <AthleteFields />
        <PreferenceFields />
        <BackupSection />
        <ListCard>
          <ListRow
            testID="about"
            leading={<IconBadge icon="information-circle" color="muted" />}
            title={t('backup.about.rowTitle')}
            subtitle={t('backup.about.rowSubtitle')}
            onPress={() => navigation.navigate('About')}
          />
        </ListCard>
      </Stack>
    </Screen>
  );
}
