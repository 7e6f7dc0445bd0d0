import { randomUUID } from 'expo-crypto';
import noop from 'lodash/noop';
import { systemClock } from '../../src/services/Clock';
import type { Services } from '../../src/services/Services';
import { browserAudio } from './browserAudio';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserKeyValueStore } from './browserKeyValueStore';
import { browserSharing } from './browserSharing';

export function createPreviewServices(): Services {
  return {
    keyValueStore: browserKeyValueStore,
    clock: systemClock,
    audio: browserAudio,
    haptics: { vibrate: noop },
    keepAwake: { acquireLock: () => noop },
    locale: { getRegionCode: () => navigator.language.match(/-([A-Z]{2})\b/)?.[1] ?? null },
    sharing: browserSharing,
    datePicker: { presentation: 'view', PickerView: BrowserDatePicker },
    setNativeTheme: noop,
    createId: randomUUID,
    getRandomNumber: () => Math.random(),
  };
}
