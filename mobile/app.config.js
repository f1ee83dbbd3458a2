// Adds to app.json what differs between companies' builds. Set these in mobile/.env.local; see docs/phone.md.
const { withEntitlementsPlist } = require('expo/config-plugins');

/** The form that both platforms accept: iOS allows no underscore, and Android no hyphen. */
const IDENTIFIER = /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i;

function readIdentifier(text) {
  if (!text || IDENTIFIER.test(text)) return text;
  throw new Error(
    `APP_ID must be letters and digits between dots, such as com.company.quotes, not "${text}"`,
  );
}

function readOrigin(text) {
  if (!text) return undefined;
  const url = URL.parse(text.includes('://') ? text : `https://${text}`);
  if (url && /^https?:$/.test(url.protocol) && !url.username && /^\/(app\/?)?$/.test(url.pathname))
    return url.origin;
  throw new Error(`SERVER_ADDRESS must be an address such as https://quotes.company.com, not "${text}"`);
}

/** expo-notifications always asks for remote push, which the app never uses and a free Apple account cannot sign. */
function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (step) => {
    delete step.modResults['aps-environment'];
    return step;
  });
}

module.exports = ({ config }) => {
  const identifier = readIdentifier(process.env.APP_ID?.trim());
  const serverAddress = readOrigin(process.env.SERVER_ADDRESS?.trim());
  const buildProperties = {
    // iOS 27 stops an app that has no scene at launch.
    ios: { enableSceneSupport: true },
    // Android refuses plain HTTP in a release, unless the build is made for such an address.
    android: serverAddress?.startsWith('http:') ? { usesCleartextTraffic: true } : {},
  };
  return {
    ...config,
    ios: { ...config.ios, bundleIdentifier: identifier || config.ios.bundleIdentifier },
    android: { ...config.android, package: identifier || config.android.package },
    extra: { serverAddress },
    // Plugins edit a file in reverse order, so the first has the last word.
    plugins: [withoutRemotePush, ...config.plugins, ['expo-build-properties', buildProperties]],
  };
};
