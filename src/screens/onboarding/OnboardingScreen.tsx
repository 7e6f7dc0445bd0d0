import styled from 'styled-components/native';
import { Button } from '../../components/common/Button';
import { Icon } from '../../components/common/Icon';
import { Stack } from '../../components/common/Layout';
import { Logo } from '../../components/common/Logo';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { AthleteFields } from '../../components/profile/AthleteFields';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useUpdateProfile } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { MAX_FIXED_FONT_SCALE, spacing } from '../../theme/tokens';

const Introduction = styled(Stack)<{ $isCompact: boolean }>`
  padding-top: ${({ $isCompact }) => ($isCompact ? spacing.md : spacing.xxxl)}px;
  padding-bottom: ${spacing.md}px;
`;

export function OnboardingScreen() {
  const updateProfile = useUpdateProfile();
  const isShortScreen = useIsShortScreen();

  return (
    <Screen
      footer={
        <>
          <Text
            variant="caption"
            color="muted"
            align="center"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            <Icon name="lock-closed" size={12} color="muted" /> {t('profile.onboarding.privacy')}
          </Text>
          <Button
            testID="onboarding-submit"
            label={t('profile.onboarding.submit')}
            onPress={() => updateProfile({ isOnboarded: true })}
          />
        </>
      }
    >
      <Introduction $gap="md" $isCompact={isShortScreen}>
        <Logo size={isShortScreen ? 48 : 68} />
        <Text variant="display" role="heading">
          {t('profile.onboarding.headline')}
        </Text>
        <Text color="muted">{t('profile.onboarding.message')}</Text>
      </Introduction>
      <Stack $gap="lg">
        <AthleteFields />
      </Stack>
    </Screen>
  );
}
