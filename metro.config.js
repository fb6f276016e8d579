const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs in the browser as WebAssembly.
config.resolver.assetExts.push('wasm');

// In a browser a module runs when first used, so a screen does not wait for its whole chunk.
config.transformer.getTransformOptions = async (_entryFiles, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

// The same icons as plain SVG, which a browser draws much sooner than through react-native-svg.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    platform === 'web' ? name.replace(/^lucide-react-native/, 'lucide-react') : name,
    platform,
  );

module.exports = config;
