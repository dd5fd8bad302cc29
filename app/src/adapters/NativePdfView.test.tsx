import { renderAsync } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import { NativePdfView } from './NativePdfView';

jest.mock('react-native-pdf', () => jest.fn(() => null));

it('downloads with the given headers and validates the certificate', async () => {
  const source = { uri: 'https://reagentry.test/file', headers: { Authorization: 'Bearer token' } };
  const handlers = { onLoad: jest.fn(), onPageChange: jest.fn(), onError: jest.fn() };

  await renderAsync(<NativePdfView {...source} {...handlers} zoom={1} />);

  expect(jest.mocked(Pdf).mock.lastCall[0]).toMatchObject({ source, trustAllCerts: false });
});
