import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import { t } from '../../i18n';
import type { HeaderAction } from '../common/ScreenHeader';

/** Returns a header button that toggles the profile's voice setting. */
export function useVoiceAction(): HeaderAction {
  const isVoiceOn = useProfile((profile) => profile.isVoiceOn);
  const updateProfile = useUpdateProfile();
  return {
    testID: 'timer-voice',
    icon: isVoiceOn ? 'volume-high-outline' : 'volume-mute-outline',
    label: t(isVoiceOn ? 'timers.turnVoiceOff' : 'timers.turnVoiceOn'),
    onPress: () => updateProfile({ isVoiceOn: !isVoiceOn }),
  };
}
