import {
  connect,
  createServer,
  type ClientHttp2Stream,
  type Http2Server,
  type IncomingHttpHeaders,
  type ServerHttp2Stream,
} from 'node:http2';
import { EMULATOR_HOST } from '../emulatorSuites';

// The Firestore emulator can corrupt a gRPC stream (firebase/firebase-tools#8654), after which the
// SDK waits a minute. The relay turns most such cases into an ordinary connection failure.

/** A gRPC message starts with a compression flag and a 32-bit length. */
const PREFIX_BYTE_LENGTH = 5;
const MAX_MESSAGE_BYTE_LENGTH = 2 * 1024 * 1024;

/** Forwards whole messages. A corrupt prefix closes `client`, which then reconnects at once. */
function forwardResponses(upstream: ClientHttp2Stream, client: ServerHttp2Stream): void {
  let buffer = Buffer.alloc(0);
  upstream.on('data', bytes => {
    buffer = Buffer.concat([buffer, bytes]);
    while (buffer.length >= PREFIX_BYTE_LENGTH && client.writable) {
      const byteLength = PREFIX_BYTE_LENGTH + buffer.readUInt32BE(1);
      if (buffer[0] !== 0 || byteLength > MAX_MESSAGE_BYTE_LENGTH) {
        client.destroy();
      }
      if (client.destroyed || buffer.length < byteLength) {
        return;
      }
      client.write(buffer.subarray(0, byteLength));
      buffer = buffer.subarray(byteLength);
    }
  });
}

function relayStream(client: ServerHttp2Stream, upstream: ClientHttp2Stream): void {
  let trailers: IncomingHttpHeaders = {};
  client.pipe(upstream);
  client.on('wantTrailers', () => client.sendTrailers(trailers));
  client.on('error', () => upstream.end());
  client.on('close', () => upstream.end());

  upstream.on('response', headers => {
    const hasBody = !('grpc-status' in headers);
    if (!client.closed && !client.destroyed) {
      client.respond(headers, { endStream: !hasBody, waitForTrailers: hasBody });
    }
  });
  forwardResponses(upstream, client);
  upstream.on('trailers', headers => (trailers = headers));
  upstream.on('end', () => client.end());
  upstream.on('error', () => client.destroy());
}

/** Returns an HTTP/2 server that relays gRPC calls to the Firestore emulator at `upstreamPort`. */
export function createGrpcRelay(upstreamPort: number): Http2Server {
  return createServer().on('session', clientSession => {
    const upstreamSession = connect(`http://${EMULATOR_HOST}:${upstreamPort}`);
    upstreamSession.on('error', () => clientSession.destroy());
    clientSession.on('close', () => upstreamSession.close());
    clientSession.on('stream', (client, headers) =>
      relayStream(client, upstreamSession.request(headers)),
    );
  });
}
