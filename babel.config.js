// Widget layouts under src/redux are drawn outside React, where the compiler's hook would fail.
const sources = (file) => /src[\\/](app|components|hooks)[\\/]/.test(file);

module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { 'react-compiler': { sources } }]],
    // Metro runs import() itself; Jest cannot.
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};
