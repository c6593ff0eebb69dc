import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** While connections are dropped, one upload in this many loses its body and one its response. */
const DROP_CYCLE_LENGTH = 3;
const JPEG_SIGNATURE = Buffer.of(0xff, 0xd8, 0xff);

/** Spreads loopback connections over the API processes, and can cut them during an upload. */
export async function startLoadBalancer(listApiPorts: () => number[]) {
  const state = { isDroppingConnections: false, cutBodyCount: 0, lostResponseCount: 0 };
  const clients = new Set<Socket>();
  let connectionCount = 0;
  let uploadCount = 0;

  function forwardConnection(client: Socket) {
    const ports = listApiPorts();
    const port = ports[connectionCount++ % ports.length];
    if (port === undefined) return client.destroy();
    const upstream = connect({ host: '127.0.0.1', port, noDelay: true });
    const cutConnection = () => [client, upstream].forEach((socket) => socket.destroy());
    clients.add(client);
    client.on('error', cutConnection).on('close', () => {
      clients.delete(client);
      upstream.destroySoon();
    });
    upstream.on('error', cutConnection).pipe(client);

    client.on('data', (chunk) => {
      const fileOffset = state.isDroppingConnections ? chunk.indexOf(JPEG_SIGNATURE) : -1;
      const cycleIndex = fileOffset === -1 ? null : uploadCount++ % DROP_CYCLE_LENGTH;
      if (cycleIndex === 0) {
        state.cutBodyCount += 1;
        upstream.write(chunk.subarray(0, (fileOffset + chunk.length) / 2));
        return client.destroy();
      }
      if (cycleIndex === 1) {
        state.lostResponseCount += 1;
        upstream.unpipe(client).once('data', cutConnection).resume();
      }
      upstream.write(chunk);
    });
  }

  const server = createServer({ noDelay: true }, forwardConnection).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    state,
    stop() {
      server.close();
      for (const client of clients) client.destroy();
    },
  };
}
