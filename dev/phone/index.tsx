// Installs crypto.getRandomValues, which uuid and crypto-es need, so it comes first.
import 'react-native-get-random-values';
import { AppRegistry, NativeModules } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/app/App';
import { createNativeServices } from '../../src/core/native/createNativeServices';
import { createEmulatorSettings } from '../emulatorSettings';
import { DEV_SUITE } from '../emulatorSuites';

// The emulators run on Metro's host: 10.0.2.2 from the Android emulator, otherwise localhost.
const metroHost = new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;
const services = createNativeServices(createEmulatorSettings(DEV_SUITE, metroHost));

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
