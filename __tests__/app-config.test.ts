import { execFileSync } from 'node:child_process';
import { LANGUAGE_CODES } from '@/constants/languages';

function introspectConfig(variant) {
  const cliArguments = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1' };
  return JSON.parse(execFileSync(process.execPath, cliArguments, { env, encoding: 'utf8' }))._internal
    .modResults;
}

function listGrantedPermissions({ android }) {
  return android.manifest.manifest['uses-permission']
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name']);
}

describe('the release configuration', () => {
  const release = introspectConfig('');

  it('removes INTERNET from the merged Android manifest', () => {
    expect(release.android.manifest.manifest['uses-permission']).toContainEqual({
      $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' },
    });
  });

  it('grants only VIBRATE', () => {
    expect(listGrantedPermissions(release)).toEqual(['android.permission.VIBRATE']);
  });

  it('turns off Android backup', () => {
    expect(release.android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('declares the eight languages to iOS', () => {
    expect(release.ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGE_CODES);
  });
});

describe('the development configuration', () => {
  it('keeps INTERNET, to reach Metro', () => {
    expect(listGrantedPermissions(introspectConfig('development'))).toContain('android.permission.INTERNET');
  });
});
