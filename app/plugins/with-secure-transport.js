const {withInfoPlist} = require('expo/config-plugins');
const {withApplicationAttributes, withXmlResource} = require('./android-xml');
const {readReleaseServer} = require('./release-server');

function networkSecurityXml({host, pins}) {
  const pinned = `
  <domain-config cleartextTrafficPermitted="false">
    <domain includeSubdomains="false">${host}</domain>
    <pin-set>
      ${pins.map(pin => `<pin digest="SHA-256">${pin}</pin>`).join('\n      ')}
    </pin-set>
  </domain-config>`;
  return `<network-security-config>
  <base-config cleartextTrafficPermitted="false" />${pins.length ? pinned : ''}
</network-security-config>`;
}

function appTransportSecurity({host, pins}) {
  const identities = pins.map(pin => ({'SPKI-SHA256-BASE64': pin}));
  return {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
    ...(pins.length > 0 && {
      NSPinnedDomains: {[host]: {NSPinnedLeafIdentities: identities}},
    }),
  };
}

/** In a release build: no cleartext, and the server's keys pinned if given. */
module.exports = function withSecureTransport(config, settings) {
  if (settings.development) return config;
  // Read only when native code is generated: the web build needs no address.
  const server = () => readReleaseServer(settings);
  withApplicationAttributes(config, {'android:usesCleartextTraffic': 'false'});
  withXmlResource(config, {
    attribute: 'android:networkSecurityConfig',
    name: 'network_security',
    xml: () => networkSecurityXml(server()),
  });
  return withInfoPlist(config, mod => {
    mod.modResults.NSAppTransportSecurity = appTransportSecurity(server());
    // The development client's, for finding a bundler on the local network.
    delete mod.modResults.NSLocalNetworkUsageDescription;
    delete mod.modResults.NSBonjourServices;
    return mod;
  });
};
