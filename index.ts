import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './App';
import { createNativeServices } from './src/services/native/createNativeServices';

void SplashScreen.preventAutoHideAsync();

const services = createNativeServices();

registerRootComponent(() => createElement(App, { services, onReady: SplashScreen.hide }));
