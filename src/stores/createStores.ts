import { t } from '../i18n';
import type { Services } from '../services/Services';
import { createPersistence } from './createPersistence';
import { createSheetStore } from './createSheetStore';
import { createTimerClock } from './createTimerClock';
import { createToastStore } from './createToastStore';

export function createStores(services: Services) {
  const toast = createToastStore();
  const persistence = createPersistence(services.keyValueStore, (name) =>
    toast.showToast({
      message: t('storage.readOnly', { name: t(`collections.${name}`) }),
      isError: true,
    }),
  );
  return {
    ...persistence,
    toast,
    sheets: createSheetStore(),
    timerClock: createTimerClock(services.clock),
  };
}

export type Stores = ReturnType<typeof createStores>;
