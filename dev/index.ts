import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { DevApp } from './DevApp';

// The bottom sheet's input calls this method, which react-native-web has under its former name.
TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField as never;

registerRootComponent(DevApp);
