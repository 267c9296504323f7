const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications asks for remote push, which Foyer does not use and a free
// Apple account cannot sign.
module.exports = config =>
  withEntitlementsPlist(config, project => {
    delete project.modResults['aps-environment'];
    return project;
  });
