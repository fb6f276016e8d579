const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs in the browser as WebAssembly.
config.resolver.assetExts.push('wasm');

// The same icons as plain SVG, which a browser draws much sooner than through react-native-svg.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    platform === 'web' ? name.replace(/^lucide-react-native/, 'lucide-react') : name,
    platform,
  );

module.exports = config;
