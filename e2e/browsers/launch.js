// Debian's Firefox and WebKitGTK, each with a profile that outlives a restart.
import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const FIREFOX_SETTINGS = {
  // Only addresses in numbers are reached, so it calls nobody.
  'network.dns.disabled': true,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'network.manage-offline-status': false,
  'browser.sessionstore.resume_from_crash': false,
  'termsofuse.bypassNotification': true,
  'datareporting.policy.dataSubmissionEnabled': false,
};

export const COMMANDS = {
  Firefox(profile, url) {
    const lines = Object.entries(FIREFOX_SETTINGS).map(
      ([name, value]) => `user_pref("${name}", ${value});`,
    );
    writeFileSync(path.join(profile, 'user.js'), lines.join('\n'));
    return ['firefox-esr', '--no-remote', '--profile', profile, url];
  },
  WebKitGTK: (profile, url) => [
    execSync('ls /usr/lib/*/webkit2gtk-4.1/MiniBrowser').toString().trim(),
    '--enable-media-stream=true',
    '--autoplay-policy=allow',
    url,
  ],
};

/** Opens `url` on a virtual display. The result ends the browser, as a crash would. */
export function launch(browser, profile, url) {
  const child = spawn(
    'xvfb-run',
    ['--auto-servernum', ...COMMANDS[browser](profile, url)],
    {
      env: {
        PATH: process.env.PATH,
        HOME: profile,
        TMPDIR: profile,
        LANG: 'en_US.UTF-8',
      },
      stdio: 'ignore',
      // A group of its own, so that its helpers end with it.
      detached: true,
    },
  );
  const ended = once(child, 'exit');
  return () => {
    if (child.exitCode === null && !child.signalCode) process.kill(-child.pid);
    return ended;
  };
}
