import uniqueId from 'lodash/uniqueId';
import { createFakeClock } from './createFakeClock';
import { createFakeSharing } from './createFakeSharing';
import { createMemoryKeyValueStore } from './createMemoryKeyValueStore';

export function createFakeServices() {
  return {
    keyValueStore: createMemoryKeyValueStore(),
    clock: createFakeClock(),
    haptics: { vibrate: jest.fn() },
    locale: { getRegionCode: jest.fn(() => 'GB') },
    sharing: createFakeSharing(),
    datePicker: { presentation: 'dialog' as const, openDialog: jest.fn() },
    createId: () => uniqueId('id-'),
    getRandomNumber: jest.fn(() => 0.5),
  };
}
