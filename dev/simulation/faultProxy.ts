import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import { EMULATOR_HOST, type EmulatorSuite } from '../emulatorSuites';
import { createGrpcRelay } from './grpcRelay';

/**
 * - `disconnected`: every connection is closed, new ones too.
 * - `hanging`: connections stay open, and their bytes arrive only when the fault ends.
 * - `dropResponsesTo`: a request that contains this text arrives, but its response does not.
 */
export type NetworkFault = 'disconnected' | 'hanging' | { dropResponsesTo: string };

/** No other request contains this field name. */
export const LOST_REPORT_RESPONSE: NetworkFault = { dropResponsesTo: 'contentHash' };

interface Connection {
  client: Socket;
  upstream: Socket;
  isDroppingResponses: boolean;
}

/** Starts a loopback TCP proxy in front of the Auth, Firestore and Functions ports of `suite`. */
export async function startFaultProxy(suite: EmulatorSuite, onResponseDropped: () => void) {
  const servers: Server[] = [];
  const connections = new Set<Connection>();
  let fault: NetworkFault | null = null;

  function closeConnection(connection: Connection) {
    connections.delete(connection);
    connection.client.destroy();
    connection.upstream.destroy();
  }

  function applyFault(connection: Connection) {
    // A connection that has lost bytes cannot continue.
    if (fault === 'disconnected' || connection.isDroppingResponses) {
      closeConnection(connection);
    } else if (fault === 'hanging') {
      connection.client.pause();
      connection.upstream.pause();
    } else {
      connection.client.resume();
      connection.upstream.resume();
    }
  }

  function forwardConnection(client: Socket, port: number) {
    const upstream = connect({ host: EMULATOR_HOST, port, noDelay: true });
    const connection = { client, upstream, isDroppingResponses: false };
    connections.add(connection);
    client.on('data', bytes => {
      if (fault && typeof fault === 'object' && bytes.includes(fault.dropResponsesTo)) {
        connection.isDroppingResponses = true;
        upstream.once('data', onResponseDropped);
      }
      upstream.write(bytes);
    });
    upstream.on('data', bytes => {
      if (!connection.isDroppingResponses) {
        client.write(bytes);
      }
    });
    for (const socket of [client, upstream]) {
      socket.on('error', () => closeConnection(connection));
      socket.on('close', () => closeConnection(connection));
    }
    applyFault(connection);
  }

  async function startServer(server: Server): Promise<number> {
    servers.push(server);
    await once(server.listen(0, EMULATOR_HOST), 'listening');
    return (server.address() as AddressInfo).port;
  }

  function openProxyPort(upstreamPort: number): Promise<number> {
    return startServer(
      createServer({ noDelay: true }, client => forwardConnection(client, upstreamPort)),
    );
  }

  const relayPort = await startServer(createGrpcRelay(suite.ports.firestore));
  const ports = {
    ...suite.ports,
    auth: await openProxyPort(suite.ports.auth),
    firestore: await openProxyPort(relayPort),
    functions: await openProxyPort(suite.ports.functions),
  };

  return {
    proxiedSuite: { ...suite, ports },
    setFault(newFault: NetworkFault | null) {
      fault = newFault;
      connections.forEach(applyFault);
    },
    closeProxy() {
      servers.forEach(server => server.close());
      connections.forEach(closeConnection);
    },
  };
}

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;
