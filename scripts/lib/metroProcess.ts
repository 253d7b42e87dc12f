// Serves the phone bundle on the port in the first argument. `react-native start` composes the same
// three packages, but also downloads a debugger application and queries a release list, and has
// no option against either. Here "Open DevTools" uses the installed browser.
import { createDevServerMiddleware } from '@react-native-community/cli-server-api';
import { createDevMiddleware } from '@react-native/dev-middleware';
import { loadConfig, runServer } from 'metro';
import { EMULATOR_HOST } from '../../dev/emulatorSuites';

async function startMetro(port: number): Promise<void> {
  const config = await loadConfig({ port });
  const cliServer = createDevServerMiddleware({ port, watchFolders: config.watchFolders });
  const debuggerServer = createDevMiddleware({
    serverBaseUrl: `http://localhost:${port}`,
    logger: console,
    unstable_experiments: { enableStandaloneFuseboxShell: false },
  });
  await runServer(config, {
    host: EMULATOR_HOST,
    unstable_extraMiddleware: [cliServer.middleware, debuggerServer.middleware],
    websocketEndpoints: { ...cliServer.websocketEndpoints, ...debuggerServer.websocketEndpoints },
  });
  console.log(`Metro is ready on port ${port}`);
}

startMetro(Number(process.argv[2])).catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
