const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const CHANGES = 'android:configChanges';

// A Bluetooth scanner that wakes counts as a change of navigation device, at
// which Android restarts an activity that does not say it handles that.
module.exports = config =>
  withAndroidManifest(config, project => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(
      project.modResults,
    );
    const handled = new Set([...activity[CHANGES].split('|'), 'navigation']);
    activity[CHANGES] = [...handled].join('|');
    return project;
  });
