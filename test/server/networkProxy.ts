import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline, Transform } from 'node:stream';

/** Forwards loopback connections to `targetUrl`. Offline, it drops them, as airplane mode does. */
export async function startNetworkProxy(targetUrl: string) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isOnline = true;

  const proxy = createServer(socket => {
    sockets.add(socket);
    // Checked per chunk, because clients keep connections open between requests.
    const requestFilter = new Transform({
      transform: (chunk, _encoding, callback) =>
        callback(isOnline ? null : new Error('Offline'), chunk),
    });
    pipeline(
      socket,
      requestFilter,
      connect(Number(port), hostname),
      socket,
      () => sockets.delete(socket),
    );
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    setOnline(value: boolean) {
      isOnline = value;
    },
    close() {
      sockets.forEach(socket => socket.destroy());
      proxy.close();
    },
  };
}
