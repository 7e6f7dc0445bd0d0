import uniqueId from 'lodash/uniqueId';
import { createFakeAudio } from './createFakeAudio';
import { createFakeClock } from './createFakeClock';
import { createFakeKeepAwake } from './createFakeKeepAwake';
import { createFakeSharing } from './createFakeSharing';
import { createMemoryKeyValueStore } from './createMemoryKeyValueStore';

export function createFakeServices() {
  return {
    keyValueStore: createMemoryKeyValueStore(),
    clock: createFakeClock(),
    audio: createFakeAudio(),
    haptics: { vibrate: jest.fn() },
    keepAwake: createFakeKeepAwake(),
    locale: { getRegionCode: jest.fn(() => 'GB') },
    sharing: createFakeSharing(),
    datePicker: { presentation: 'dialog' as const, openDialog: jest.fn() },
    setNativeTheme: jest.fn(),
    createId: () => uniqueId('id-'),
    getRandomNumber: jest.fn(() => 0.5),
  };
}
