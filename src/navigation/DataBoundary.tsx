import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Fill } from '../components/common/Layout';
import { useStores } from '../hooks/useStores';
import { t } from '../i18n';

/** Renders `children` once every collection has been read. */
export function DataBoundary({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const isComplete = useStore(useStores().firstLoad, (state) => state.isComplete);
  if (isComplete) return children;

  return (
    <Fill $justify="center">
      <ActivityIndicator size="large" color={colors.accent} aria-label={t('common.loading')} />
    </Fill>
  );
}
