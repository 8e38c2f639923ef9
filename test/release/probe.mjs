// Copied beside the installed functions bundle and run there, with no emulator and no settings.
import { once } from 'node:events';
import express from 'express';
import * as functions from './index.js';

let log = '';
process.stderr.write = (line) => Boolean((log += line));

const server = express().use(functions.media).listen(0, '127.0.0.1');
await once(server, 'listening');
const url = `http://127.0.0.1:${server.address().port}`;
const headers = {
  origin: 'https://rehal.example',
  'access-control-request-method': 'PUT',
  'access-control-request-headers': 'authorization',
};
const preflight = Object.fromEntries((await fetch(url, { method: 'OPTIONS', headers })).headers);
await (await fetch(url)).text();

console.log(JSON.stringify({ names: Object.keys(functions), preflight, log }));
server.close().closeAllConnections();
