// Installs crypto.getRandomValues, which uuid and crypto-es need, so it comes first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import projectOptions from './firebase-project.json';
import { App } from './src/app/App';
import { createProjectSettings } from './src/core/firebase/firebaseSettings';
import { createNativeServices } from './src/core/native/createNativeServices';

const services = createNativeServices(createProjectSettings(projectOptions));

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
