import type { Profile } from '../domain/profile';
import type { Audio } from './Audio';
import type { Clock } from './Clock';
import type { DatePicker } from './DatePicker';
import type { Haptics } from './Haptics';
import type { KeepAwake } from './KeepAwake';
import type { KeyValueStore } from './KeyValueStore';
import type { Locale } from './Locale';
import type { Sharing } from './Sharing';

/** Everything the app needs from the platform. Each entry point passes its own set to `App`. */
export type Services = {
  keyValueStore: KeyValueStore;
  clock: Clock;
  audio: Audio;
  haptics: Haptics;
  keepAwake: KeepAwake;
  locale: Locale;
  sharing: Sharing;
  datePicker: DatePicker;
  /** Applies the theme setting to system dialogs, sheets and Android's navigation bar. */
  setNativeTheme: (theme: Profile['theme']) => void;
  createId: () => string;
  /** Returns a number in [0, 1). */
  getRandomNumber: () => number;
};
