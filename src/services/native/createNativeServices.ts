import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { systemClock } from '../Clock';
import type { Services } from '../Services';
import { createNativeAudio } from './createNativeAudio';
import { createNativeThemeSetter } from './createNativeThemeSetter';
import { nativeDatePicker } from './nativeDatePicker';
import { nativeHaptics } from './nativeHaptics';
import { nativeKeepAwake } from './nativeKeepAwake';
import { nativeSharing } from './nativeSharing';

export function createNativeServices(): Services {
  return {
    keyValueStore: AsyncStorage,
    clock: systemClock,
    audio: createNativeAudio(systemClock),
    haptics: nativeHaptics,
    keepAwake: nativeKeepAwake,
    locale: { getRegionCode: () => getLocales()[0].regionCode },
    sharing: nativeSharing,
    datePicker: nativeDatePicker,
    setNativeTheme: createNativeThemeSetter(),
    createId: randomUUID,
    getRandomNumber: Math.random,
  };
}
