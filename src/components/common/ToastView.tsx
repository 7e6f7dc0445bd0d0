import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import styled, { ThemeProvider, useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import { t } from '../../i18n';
import { getColor, themes } from '../../theme/colors';
import { radii, spacing } from '../../theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Fill, Row } from './Layout';
import { Text } from './Text';

const Container = styled(Row)`
  margin: ${spacing.sm}px ${spacing.lg}px;
  padding: ${spacing.xs}px ${spacing.xs}px ${spacing.xs}px ${spacing.md}px;
  border-radius: ${radii.md}px;
  border: 1px solid ${getColor('border')};
  background-color: ${getColor('raised')};
`;

/** Displays the current toast, dark in both themes. The topmost screen or sheet renders it. */
export function ToastView() {
  const theme = useTheme();
  const toastStore = useStores().toast;
  const { hideToast } = toastStore;
  const toast = useStore(toastStore, (state) => state.toast);

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;

  function handleUndo() {
    hideToast();
    toast?.onUndo?.();
  }

  return (
    <ThemeProvider theme={{ ...theme, ...themes.dark }}>
      <Container testID="toast" $gap="sm">
        <Icon
          name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
          color={toast.isError ? 'negative' : 'positive'}
        />
        <Fill>
          <Text variant="caption" weight="semiBold" numberOfLines={4}>
            {toast.message}
          </Text>
        </Fill>
        <Row>
          {toast.onUndo && (
            <Button variant="link" isCompact label={t('common.undo')} onPress={handleUndo} />
          )}
          <IconButton
            icon="close"
            size={18}
            color="muted"
            label={t('common.dismiss')}
            onPress={hideToast}
          />
        </Row>
      </Container>
    </ThemeProvider>
  );
}
