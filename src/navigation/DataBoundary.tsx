import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Fill } from '../components/common/Layout';
import { Screen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { useIsFirstLoadComplete } from '../hooks/usePersistence';
import { t } from '../i18n';

/** Renders the screen in `children` once every collection has been read. */
export function DataBoundary({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  if (useIsFirstLoadComplete()) return children;

  return (
    <Screen title={t('common.appName')} isScrollable={false}>
      <Fill $gap="lg" $align="center" $justify="center">
        <ActivityIndicator size="large" color={colors.accent} />
        <Text color="muted">{t('common.loading')}</Text>
      </Fill>
    </Screen>
  );
}
