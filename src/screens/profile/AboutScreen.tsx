import { version } from '../../../package.json';
import { CreditsSection } from '../../components/about/CreditsSection';
import { PrivacySection } from '../../components/about/PrivacySection';
import { SourcesSection } from '../../components/about/SourcesSection';
import { Stack } from '../../components/common/Layout';
import { Logo } from '../../components/common/Logo';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { t } from '../../i18n';

export function AboutScreen() {
  return (
    <Screen title={t('backup.about.title')}>
      <Stack $gap="xl">
        <Stack $gap="xs" $align="center">
          <Logo size={64} />
          <Text variant="stat">{t('common.appName')}</Text>
          <Text variant="caption" color="muted">
            {t('backup.about.version', { version })}
          </Text>
        </Stack>
        <PrivacySection />
        <SourcesSection />
        <CreditsSection />
      </Stack>
    </Screen>
  );
}
