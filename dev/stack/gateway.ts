import { once } from 'node:events';
import { Agent, createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createProxyServer } from 'http-proxy-3';
import { DEV_PROJECT } from '../project';
import type { EmulatorAddresses } from './addresses';

interface GatewayOptions {
  emulators: EmulatorAddresses;
  /** Metro's `host:port`, or a handler that serves an exported build. */
  app: string | RequestListener;
  host?: string;
  port?: number;
}

const proxy = createProxyServer({ agent: new Agent({ keepAlive: true, timeout: 2000 }) });
// Without a listener the proxy throws, and a connection reset by a closed tab would crash the process.
proxy.on('error', (_error, _request, responseOrSocket) => responseOrSocket.destroy());

export function gatewayRoutes(emulators: EmulatorAddresses, app: GatewayOptions['app']): RequestListener {
  const backends = Object.entries({
    '/identitytoolkit.googleapis.com/': emulators.auth,
    '/securetoken.googleapis.com/': emulators.auth,
    '/v1/projects/': emulators.firestore,
    [`/${DEV_PROJECT}/`]: emulators.functions,
  });
  return (request, response) => {
    const target = backends.find(([prefix]) => request.url?.startsWith(prefix))?.[1] ?? app;
    if (typeof target === 'string') proxy.web(request, response, { target: `http://${target}` });
    else target(request, response);
  };
}

/** Puts the app and the emulators behind one address, so the dev app needs no settings and a phone one port. */
export async function startGateway({ emulators, app, host = '127.0.0.1', port = 0 }: GatewayOptions) {
  const server = createServer(gatewayRoutes(emulators, app));
  if (typeof app === 'string') {
    server.on('upgrade', (request, socket, head) => proxy.ws(request, socket, head, { target: `http://${app}` }));
  }

  await once(server.listen(port, host), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
