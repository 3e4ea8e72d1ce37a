const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const serverUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

// The address is compiled in, and Metro would otherwise reuse the last build's.
config.cacheVersion = serverUrl;

// A module runs when it is first used, so the feed does not wait for the other screens' libraries.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

config.resolver.resolveRequest = (context, name, platform) => {
  const isForPhone = platform === 'ios' || platform === 'android';
  // Only the resolver is told what kind of build this is on every run, cached or not.
  if (!context.dev && isForPhone && !/^https:\/\/\S+$/.test(serverUrl))
    throw new Error(
      `A release build needs EXPO_PUBLIC_API_URL set to the server's https:// address, and it is "${serverUrl}".`,
    );
  // The form resolver asks for it with `require`, which would bundle a second build beside the app's.
  if (name === 'react-hook-form') context = { ...context, isESMImport: true };
  return context.resolveRequest(context, name, platform);
};

module.exports = config;
