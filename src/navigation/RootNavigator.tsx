import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { SheetHost } from '../components/sheets/SheetHost';
import { useCollectionStore } from '../hooks/useCollection';
import { CalculatorListScreen } from '../screens/calculator/CalculatorListScreen';
import { CalculatorScreen } from '../screens/calculator/CalculatorScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { ReverseScreen } from '../screens/reverse/ReverseScreen';
import { isReadOnly } from '../stores/createCollectionStore';
import { competitionRoutes } from './competitionRoutes';
import { DataBoundary } from './DataBoundary';
import { profileRoutes } from './profileRoutes';
import { recordRoutes } from './recordRoutes';
import { referenceRoutes } from './referenceRoutes';
import { timerRoutes } from './timerRoutes';
import { trainingRoutes } from './trainingRoutes';

/** An unreadable profile skips onboarding, which could not be saved and would block scoring. */
function useIsOnboarded(): boolean {
  return useStore(
    useCollectionStore('profile'),
    (state) => state.value.isOnboarded || isReadOnly(state),
  );
}

function useNeedsOnboarding(): boolean {
  return !useIsOnboarded();
}

const rootStack = createNativeStackNavigator({
  // On iOS 26, a sliding tap on a key or timer would otherwise start the back gesture.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  groups: {
    NewUser: { if: useNeedsOnboarding, screens: { Onboarding: OnboardingScreen } },
    // These screens work with the collections that `usePersistence` loads at launch.
    Launch: {
      if: useIsOnboarded,
      screens: {
        Home: HomeScreen,
        CalculatorList: CalculatorListScreen,
        Calculator: CalculatorScreen,
        Reverse: ReverseScreen,
        ...referenceRoutes,
      },
    },
    Main: {
      if: useIsOnboarded,
      screenLayout: ({ children }) => <DataBoundary>{children}</DataBoundary>,
      screens: {
        ...competitionRoutes,
        ...recordRoutes,
        ...trainingRoutes,
        ...timerRoutes,

        ...profileRoutes,
      },
    },
  },
});

type RootStackType = typeof rootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}

const RootStack = rootStack.getComponent();

export function RootNavigator({ onReady }: { onReady: () => void }) {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      onReady={onReady}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <SheetHost>
        <RootStack />
      </SheetHost>
    </NavigationContainer>
  );
}
