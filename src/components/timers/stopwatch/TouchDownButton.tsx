import { useMemo, type ComponentProps } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '../../../hooks/useServices';
import { Button } from '../../common/Button';

type TouchDownButtonProps = Omit<ComponentProps<typeof Button>, 'onPress'> & {
  onTouchDown: () => void;
  testID: string;
};

/**
 * A button that acts when the finger lands. It uses a gesture because React Native has only one
 * touch responder, and `onPressIn` would drop a lap taken while another button is held.
 */
export function TouchDownButton({ onTouchDown, ...buttonProps }: TouchDownButtonProps) {
  const { haptics } = useServices();
  const { testID, disabled } = buttonProps;

  const handleTouchDown = useLatestCallback(() => {
    if (disabled) return;
    onTouchDown();
    haptics.vibrate('impact');
  });

  const gesture = useMemo(
    () => Gesture.Tap().withTestId(testID).runOnJS(true).onBegin(handleTouchDown),
    [testID, handleTouchDown],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View>
        <Button
          {...buttonProps}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={handleTouchDown}
        />
      </View>
    </GestureDetector>
  );
}
