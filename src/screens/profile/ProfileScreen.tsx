import { useTranslation } from 'react-i18next';
import { BackupSection } from '../../components/backup/BackupSection';
import { Stack } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { AthleteFields } from '../../components/profile/AthleteFields';
import { PreferenceFields } from '../../components/profile/PreferenceFields';

export function ProfileScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.title')}>
      <Stack $gap="lg">
        <AthleteFields />
        <PreferenceFields />
        <BackupSection />
      </Stack>
    </Screen>
  );
}
