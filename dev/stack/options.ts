import { parseArgs } from 'node:util';

const USAGE = 'Usage: npm run dev -- [--empty] [--lan] [--port NUMBER]';
const MIN_PORT = 1024;
const MAX_PORT = 65_535;

const OPTIONS = {
  empty: { type: 'boolean', default: false },
  lan: { type: 'boolean', default: false },
  port: { type: 'string', default: '8081' },
} as const;

function readArguments(args: string[]) {
  try {
    return parseArgs({ args, options: OPTIONS }).values;
  } catch (cause) {
    throw new Error(`Invalid arguments "${args.join(' ')}". ${USAGE}`, { cause });
  }
}

/** Parses the arguments of `npm run dev`. */
export function parseDevOptions(args: string[]) {
  const values = readArguments(args);
  const port = Number(values.port);
  if (!Number.isInteger(port) || port < MIN_PORT || port > MAX_PORT)
    throw new Error(`Invalid --port "${values.port}". Use an integer from ${MIN_PORT} to ${MAX_PORT}.`);
  return { ...values, port };
}
