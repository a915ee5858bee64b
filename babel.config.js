// Used by Jest only. Metro reads the configuration of each Expo project.
module.exports = {
  presets: ['babel-preset-expo'],
  plugins: ['@babel/plugin-transform-dynamic-import'],
};
