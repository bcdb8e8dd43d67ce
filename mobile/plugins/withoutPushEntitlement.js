const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always adds the push entitlement. Local notifications do not need it. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
