import { registerRootComponent } from 'expo';

import { expoDeviceServices } from '@/device/expo';
import { App, configureApp } from '@/DormerApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');

configureApp({ apiUrl, device: expoDeviceServices });
registerRootComponent(App);
