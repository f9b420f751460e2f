/** The browser preview: the same app, with browser stand-ins for the phone's services. */
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App, configureApp } from '@/DormerApp';

import { browserDeviceServices } from './deviceServices';

// End-to-end tests point one build at their own API through local storage.
const apiUrl = localStorage.getItem('preview.apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? '';

configureApp({ apiUrl, device: browserDeviceServices });
registerRootComponent(App);
