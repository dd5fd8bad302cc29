import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { crashlyticsLogger } from './crashlyticsLogger';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const originalHandler = ErrorUtils.getGlobalHandler();
const libraryHandler = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getApps).mockReturnValue([{ name: '[DEFAULT]' }]);
  jest.mocked(getCrashlytics).mockImplementation(() => ErrorUtils.setGlobalHandler(libraryHandler));
});

afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

describe('crashlyticsLogger', () => {
  it("redacts an uncaught error before the library's handler receives it", () => {
    crashlyticsLogger.startReporting();

    ErrorUtils.getGlobalHandler()(new TypeError('Picric acid'), true);

    expect(libraryHandler).toHaveBeenCalledWith(
      expect.objectContaining({ message: 'TypeError' }),
      true,
    );
  });

  it('redacts a render error', () => {
    crashlyticsLogger.recordError(new RangeError('Picric acid'));

    expect(jest.mocked(recordError).mock.lastCall[1].message).toBe('RangeError');
  });

  it('does not call Crashlytics in a build without Firebase', () => {
    jest.mocked(getApps).mockReturnValue([]);

    crashlyticsLogger.startReporting();
    crashlyticsLogger.recordError(new Error('Failed'));

    expect(getCrashlytics).not.toHaveBeenCalled();
  });
});
