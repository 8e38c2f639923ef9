import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import { hasEnded, launch } from './processes';

const POLL_INTERVAL_MS = 300;

/** Starts Expo's bundler on loopback. Its manifest sends phones to `gatewayUrl`. */
export async function startMetro(gatewayUrl: string) {
  const port = await getPort();
  const address = `localhost:${port}`;
  const child = launch('expo', ['start', 'dev', '--localhost', '--port', String(port)], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { EXPO_PACKAGER_PROXY_URL: gatewayUrl },
  });
  const isReady = () =>
    fetch(`http://${address}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  async function waitUntilReady() {
    while (!hasEnded(child) && !(await isReady())) await sleep(POLL_INTERVAL_MS);
    if (hasEnded(child)) throw new Error('Expo did not start. Run npm ci, then try again.');
  }
  return { address, child, waitUntilReady };
}
