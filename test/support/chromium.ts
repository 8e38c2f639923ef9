import which from 'which';

const USUAL_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function chromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? USUAL_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--disable-gpu',
    ],
  };
}
