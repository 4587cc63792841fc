// The development entry point: the production App on the emulators, with test logins.

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

const { DevelopmentApp } = Platform.OS === 'web' ? require('./browserApp') : require('./phoneApp');

registerRootComponent(DevelopmentApp);
