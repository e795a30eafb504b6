module.exports = {
  presets: ['babel-preset-expo'],
  env: { test: { plugins: ['dynamic-import-node'] } },
};
