const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins');

const NAME = 'network_security';
// This file overrides the manifest's own setting, and a debug build loads its
// code from the development server over plain http.
const ALLOWS_HTTP = { main: false, debug: true, debugOptimized: true };

const policy = allowsHttp => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${allowsHttp}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

function writePolicies(project) {
  const root = project.modRequest.platformProjectRoot;
  for (const [build, allowsHttp] of Object.entries(ALLOWS_HTTP)) {
    const folder = path.join(root, 'app/src', build, 'res/xml');
    mkdirSync(folder, { recursive: true });
    writeFileSync(path.join(folder, `${NAME}.xml`), policy(allowsHttp));
  }
  return project;
}

// A server at the venue has a certificate from an authority that staff install,
// which an Android app ignores unless it says otherwise.
module.exports = config =>
  withAndroidManifest(
    withDangerousMod(config, ['android', writePolicies]),
    project => {
      const { $: application } =
        AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults);
      application['android:networkSecurityConfig'] = `@xml/${NAME}`;
      return project;
    },
  );
