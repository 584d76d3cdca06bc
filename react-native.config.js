module.exports = {
  // `npx react-native-asset` links these into both native projects.
  assets: ['node_modules/@ant-design/icons-react-native/fonts'],
};
