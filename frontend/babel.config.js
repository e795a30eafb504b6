module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Leaves out the parts of Paper that are not used.
    production: { plugins: ['react-native-paper/babel'] },
    test: { plugins: ['dynamic-import-node'] },
  },
};
