// Expo's dev server calls this, and Node has it only from version 22.
Promise.withResolvers ??= () => {
  const settlers = {};
  const promise = new Promise((resolve, reject) => Object.assign(settlers, { resolve, reject }));
  return { promise, ...settlers };
};

const { getDefaultConfig } = require('expo/metro-config');

const { version } = require('./package.json');
const { standInsChosenBy } = require('./scripts/lib/standIns');

const config = getDefaultConfig(__dirname);
const standIns = standInsChosenBy(process.env);

// The web build has the app's version written into a cached module, which must not outlast it.
config.cacheVersion += `-${version}`;

config.resolver.resolveRequest = (context, request, platform) => {
  const standIn = standIns[request];
  // A stand-in may wrap the adapter that it replaces.
  const replaced = standIn && !context.originModulePath.startsWith(`${standIn}.`);
  return context.resolveRequest(context, replaced ? standIn : request, platform);
};

module.exports = config;
