import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { registerCleanup } from '../../../tests/support/cleanup';
import { callFunction } from './callFunction';
import { createProjectSettings } from './firebaseSettings';
import { initializeFirebase } from './initializeFirebase';

const { URL: ReactNativeUrl } = jest.requireActual('react-native/Libraries/Blob/URL');

afterEach(() => jest.restoreAllMocks());

it("calls a function in the project's region with React Native's URL class", async () => {
  jest.spyOn(globalThis, 'URL').mockImplementation(url => new ReactNativeUrl(url));
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('{"data":null}'));
  const settings = createProjectSettings({ projectId: 'demo-project', apiKey: 'key' });
  const { functions } = initializeFirebase(settings, inMemoryPersistence);
  registerCleanup(() => deleteApp(functions.app));

  await callFunction(functions, 'getSubscriptionState', {});

  expect(fetchSpy.mock.calls[0][0]).toBe(
    'https://europe-west3-demo-project.cloudfunctions.net/getSubscriptionState',
  );
});
