module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // intl-messageformat, a dependency of react-intl, has static class blocks.
    '@babel/plugin-transform-class-static-block',
    'react-native-worklets/plugin',
  ],
};
