import { Platform } from 'react-native';
import { decodeFormCode } from './decodeFormCode';

const CODE_WITHOUT_SEPARATORS = '010089987110010610B7721S9';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['android', 'datamatrix', 'B7721S9'],
  ['android', undefined, null],
  ['ios', 'datamatrix', null],
])('on %s with symbology %s, reads an ambiguous lot as %s', (platform, symbology, expectedLot) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(decodeFormCode({ code: CODE_WITHOUT_SEPARATORS, symbology }).lot).toBe(expectedLot);
});
