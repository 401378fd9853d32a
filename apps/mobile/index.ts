import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { requireHttpsApiUrl } from '@/api/apiUrl';
import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/services/createDeviceServices';

const services = createDeviceServices(requireHttpsApiUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => createElement(AppRoot, { services }));
