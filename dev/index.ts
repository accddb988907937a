import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { prepareBrowserPreview } from './browserPreview';
import { DevApp } from './DevApp';

if (Platform.OS === 'web') prepareBrowserPreview();

registerRootComponent(DevApp);
