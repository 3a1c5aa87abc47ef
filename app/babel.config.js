module.exports = {
  presets: ['babel-preset-expo'],
  // Metro turns `import()` into lazy loading; Jest needs it as `require`.
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
