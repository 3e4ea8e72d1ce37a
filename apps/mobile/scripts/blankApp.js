// The least that an Expo app can be. The benchmarks hold ours against it.
const { registerRootComponent } = require('expo');
const { createElement } = require('react');
const { Text } = require('react-native');

registerRootComponent(() => createElement(Text, null, 'Blank'));
