const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * expo-notifications adds the push entitlement, which a local reminder does not need and a free
 * Apple account cannot sign. Mods run in reverse order, so app.json lists this plugin before it.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
};
