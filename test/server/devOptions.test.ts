import { expect, test } from 'vitest';
import { parseDevOptions } from '../../dev/stack/options';

test('the default is the demo school on loopback port 8081', () => {
  expect(parseDevOptions([])).toEqual({ empty: false, lan: false, port: 8081 });
});

test.each(['abc', '80', '70000', '8081.5'])('--port %s is rejected with the valid range', (port) => {
  expect(() => parseDevOptions(['--port', port])).toThrow(`Invalid --port "${port}". Use an integer from 1024`);
});

test('an unknown option is rejected with the usage', () => {
  expect(() => parseDevOptions(['--emty'])).toThrow('Invalid arguments "--emty". Usage:');
});
