import Constants from 'expo-constants';
import { getReleaseApiUrl } from './apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

describe('getReleaseApiUrl', () => {
  it('returns an https address', () => {
    Constants.expoConfig.extra.apiUrl = 'https://lab.example.org';

    expect(getReleaseApiUrl()).toBe('https://lab.example.org');
  });

  it.each(['http://lab.example.org', 'lab.example.org', undefined])('refuses %s', (apiUrl) => {
    Constants.expoConfig.extra.apiUrl = apiUrl;

    expect(getReleaseApiUrl).toThrow('API_URL');
  });
});
