import { once } from 'node:events';
import { createServer, get } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { startGateway } from '../../dev/stack/gateway';
import { runningEmulators } from '../support/stack';

test('the gateway keeps serving after a client resets its WebSocket', async () => {
  const bundler = createServer((_request, response) => response.end('bundle'));
  await once(bundler.listen(0, '127.0.0.1'), 'listening');
  const { port } = bundler.address() as AddressInfo;
  const gateway = await startGateway({ emulators: runningEmulators(), app: `127.0.0.1:${port}` });
  onTestFinished(() => {
    gateway.stop();
    bundler.close();
  });

  const request = get(`${gateway.url}/hot`, { headers: { connection: 'upgrade', upgrade: 'websocket' } });
  const [, bundlerSocket] = (await once(bundler, 'upgrade')) as [unknown, Socket];
  onTestFinished(() => void bundlerSocket.destroy());
  request.socket?.resetAndDestroy();
  await once(request, 'error');

  expect(await (await fetch(gateway.url)).text()).toBe('bundle');
});
