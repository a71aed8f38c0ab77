import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createDevicePlatform } from './src/platform/device/create-device-platform';
import { createAppRuntime } from './src/services/create-app-runtime';

const runtime = createAppRuntime(createDevicePlatform());

AppRegistry.registerComponent(appName, () => () => createElement(App, { runtime }));
