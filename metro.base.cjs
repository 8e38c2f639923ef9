const { getDefaultConfig } = require('expo/metro-config');

module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  // The dev entry's project is a folder below the app's source.
  config.watchFolders = [__dirname];
  config.resolver.blockList = [
    config.resolver.blockList,
    new RegExp(`^${__dirname.replace(/\W/g, '\\$&')}.\\.local`),
  ].flat();
  // A screen's modules load when it is first opened, which shortens the start on a slow phone.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
