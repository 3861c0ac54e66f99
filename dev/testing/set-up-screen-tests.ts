/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories must use require */
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// Hermes lacks these, so a screen that depends on one fails here as it would on the phone.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'DisplayNames',
  'ListFormat',
  'Locale',
  'supportedValuesOf',
]) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
Reflect.deleteProperty(Array.prototype, 'toSorted');
