jest.mock('expo/metro-config', () => ({
  getDefaultConfig: () => ({ transformer: {}, resolver: {} }),
}));

// The tests' own server is on plain http.
const { resolver } = require('../metro.config');

const resolve = (platform, dev) =>
  resolver.resolveRequest(
    { dev, resolveRequest: () => 'found' },
    'react',
    platform,
  );

test.each(['ios', 'android'])('only a release for %s needs https', platform => {
  expect(resolve(platform, true)).toBe('found');
  expect(() => resolve(platform, false)).toThrow('https://');
});

test("Metro's empty module, which has no platform and is never dev, is no release", () => {
  expect(resolve(null, false)).toBe('found');
});
