import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Two libraries ask for the push entitlement, but all our alerts are scheduled on the phone. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

export default withoutPush;
