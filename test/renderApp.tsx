import { render } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../App';
import { serializeData } from '../dev/sampleData/serializeData';
import { DEFAULT_PROFILE } from '../src/domain/profile';
import { collections } from '../src/storage/collections';
import { parseEnvelope } from '../src/storage/envelope';
import { getCollectionKey } from '../src/storage/keys';
import { advanceTime, performAction, press } from './actions';
import { createFakeServices } from './fakes/createFakeServices';

function captureAppStateListeners() {
  const listeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

async function launchApp(services) {
  const view = render(<App services={services} />);
  // The first step renders Home; the second loads the remaining collections.
  await advanceTime(0);
  await advanceTime(0);
  return view;
}

/** Renders the app on Home. `profile` overrides profile fields; `data` fills other collections. */
export async function renderApp({ profile = {}, data = {}, services = createFakeServices() } = {}) {
  const { items } = services.keyValueStore;
  const storedProfile = { ...DEFAULT_PROFILE, isOnboarded: true, ...profile };
  serializeData({ profile: storedProfile, ...data }).forEach(([key, text]) => items.set(key, text));

  const appStateListeners = captureAppStateListeners();
  let view = await launchApp(services);

  return {
    services,

    /** Kills and relaunches the app: anything it writes while unmounting is discarded. */
    async restart() {
      const itemsAtKill = [...items];
      await performAction(view.unmount);
      items.clear();
      itemsAtKill.forEach(([key, text]) => items.set(key, text));
      view = await launchApp(services);
    },

    setAppState: (status) =>
      performAction(() => [...appStateListeners].forEach((listener) => listener(status))),

    async pickDate(fieldTestId, date) {
      await press(fieldTestId);
      await performAction(() => services.datePicker.openDialog.mock.lastCall[0].onChange(date));
    },

    /** Returns the collection as the next launch would read it; throws if it is invalid. */
    readStored(name) {
      const text = items.get(getCollectionKey(name));
      return text
        ? parseEnvelope(collections[name], JSON.parse(text))
        : collections[name].emptyValue;
    },
  };
}
