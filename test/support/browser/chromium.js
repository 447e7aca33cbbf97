import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function getChromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  // No host name resolves, so a page cannot reach anything beyond this machine.
  const loopbackOnly = '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1';
  return { executablePath, args: ['--disable-gpu', '--disable-quic', loopbackOnly] };
}
