import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { Root } from '@/Root';

import { browserDevice } from './browser-device';
import { addSwitches } from './switches';

// react-native-web lacks this method, which the bottom sheet's input calls when it loses focus.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

addSwitches();
registerRootComponent(() => <Root device={browserDevice} />);
