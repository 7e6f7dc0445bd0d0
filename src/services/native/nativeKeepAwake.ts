import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import noop from 'lodash/noop';
import uniqueId from 'lodash/uniqueId';
import type { KeepAwake } from '../KeepAwake';

export const nativeKeepAwake: KeepAwake = {
  acquireLock() {
    const tag = uniqueId('timer-');
    // Both calls reject on Android if the activity has been destroyed.
    activateKeepAwakeAsync(tag).catch(noop);
    return () => void deactivateKeepAwake(tag).catch(noop);
  },
};
