module.exports = {
  presets: ['babel-preset-expo'],
  plugins: ['./plugins/keepWorkerBundle'],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
