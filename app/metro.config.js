const {getSentryExpoConfig} = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname, {includeWebReplay: false});

// The PDF viewer, gzipped.
config.resolver.assetExts.push('bin');

// A module runs when it is first used, which keeps start-up short.
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: true, inlineRequires: true},
});

const STAND_INS = new Map([
  [
    require.resolve('./src/services/backend.ts'),
    require.resolve('./src/services/stand-ins/backend.ts'),
  ],
]);

const {resolveRequest} = config.resolver;
config.resolver.resolveRequest = (context, name, platform) => {
  const found = resolveRequest(context, name, platform);
  // Only in development, so no setting can put the stand-ins in a release.
  const standIn =
    context.dev &&
    process.env.STAND_INS === '1' &&
    STAND_INS.get(found.filePath);
  return standIn ? {type: 'sourceFile', filePath: standIn} : found;
};

module.exports = config;
