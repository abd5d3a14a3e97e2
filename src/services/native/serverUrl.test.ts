import { getDevelopmentServerUrl, getReleaseServerUrl } from './serverUrl';

describe('getDevelopmentServerUrl', () => {
  it.each([
    ['android', 'http://10.0.2.2:8080'],
    ['ios', 'http://localhost:8080'],
  ] as const)('defaults to the host machine on %s', (platform, expectedUrl) => {
    expect(getDevelopmentServerUrl(undefined, platform)).toBe(expectedUrl);
  });

  it('accepts a configured HTTP address', () => {
    expect(getDevelopmentServerUrl('http://laptop.test:8080', 'ios')).toBe(
      'http://laptop.test:8080',
    );
  });
});

describe('getReleaseServerUrl', () => {
  it.each([undefined, '', 'http://town.test', 'town.test', 'https://'])(
    'rejects %p',
    configuredUrl => {
      expect(() => getReleaseServerUrl(configuredUrl)).toThrow('SERVER_URL');
    },
  );

  it('removes a trailing slash', () => {
    expect(getReleaseServerUrl('https://town.test/api/')).toBe(
      'https://town.test/api',
    );
  });
});
