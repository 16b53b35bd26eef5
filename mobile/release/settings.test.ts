import { describe, expect, it } from 'vitest';
import { readBuildSettings } from './settings';

const RELEASE = {
  HITOHI_API_URL: 'https://jobs.example.jp',
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-key',
};

describe('readBuildSettings', () => {
  it('names every setting that a release lacks, at once', () => {
    expect(() => readBuildSettings({})).toThrow(
      /^HITOHI_API_URL .*\nGOOGLE_MAPS_ANDROID_KEY .*\nGOOGLE_MAPS_IOS_KEY .*$/,
    );
  });

  it.each([
    ['HITOHI_API_URL', 'http://jobs.example.jp'],
    ['HITOHI_API_URL', 'jobs.example.jp'],
    ['HITOHI_API_URL', 'https://jobs.example.jp/?from=mail'],
    ['GOOGLE_MAPS_IOS_KEY', '  '],
    ['HITOHI_APP_ID', 'jp.my-agency.hitohi'],
    ['GOOGLE_SERVICES_FILE', 'no-such-file.json'],
  ])('refuses %s=%s by name', (name, value) => {
    expect(() => readBuildSettings({ ...RELEASE, [name]: value })).toThrow(
      new RegExp(`^${name} .*$`),
    );
  });

  it('reads a pasted address as a clean one', () => {
    const pasted = { ...RELEASE, HITOHI_API_URL: ' https://Jobs.Example.jp/ ', HITOHI_APP_ID: '' };
    expect(readBuildSettings(pasted)).toEqual(readBuildSettings(RELEASE));
    expect(readBuildSettings(pasted).apiUrl).toBe('https://jobs.example.jp');
  });

  it('lets the development variant use plain http and no keys', () => {
    const apiUrl = 'http://192.168.1.20:4000';
    expect(
      readBuildSettings({ HITOHI_VARIANT: 'development', HITOHI_API_URL: apiUrl }),
    ).toMatchObject({ release: false, apiUrl });
  });
});
