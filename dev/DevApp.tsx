import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';

import { DevMenu } from './menu/DevMenu';
import { devOptions } from './options';
import { devServices } from './services/devServices';

/** The dev menu takes its own space under the app, so it covers no control. */
export function DevApp() {
  return (
    <SafeAreaProvider>
      <View style={{ flex: 1, overflow: 'hidden' }}>
        <App services={devServices} />
      </View>
      {devOptions.showsDevMenu && <DevMenu />}
    </SafeAreaProvider>
  );
}
