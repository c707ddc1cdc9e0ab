import { readBuildSettings } from './readBuildSettings';

describe('readBuildSettings', () => {
  it.each([undefined, '', 'http://api.example.com'])('refuses a release with API_URL=%s', (url) => {
    expect(() => readBuildSettings({ NODE_ENV: 'production', API_URL: url })).toThrow(
      'A release build needs API_URL to be an https:// address',
    );
  });

  it('trims the address and its trailing slash', () => {
    const environment = { NODE_ENV: 'production', API_URL: ' https://api.example.com/ ' };

    expect(readBuildSettings(environment).apiUrl).toBe('https://api.example.com');
  });

  it('points a debug build at the local server by default', () => {
    expect(readBuildSettings({ NODE_ENV: 'development' }).apiUrl).toBe('http://localhost:8000');
  });

  it('treats an empty value as unset', () => {
    expect(readBuildSettings({ MAPKIT_API_KEY: '' }).mapKitApiKey).toBeUndefined();
  });

  it.each([
    ['API_URL', 'api.example.com'],
    ['GOOGLE_IOS_CLIENT_ID', 'com.googleusercontent.apps.123'],
    ['CONTACT_EMAIL', 'support'],
  ])('names %s when it is malformed', (name, value) => {
    expect(() => readBuildSettings({ [name]: value })).toThrow(name);
  });
});
