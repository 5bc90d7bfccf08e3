import Share from 'react-native-share';
import { systemShareSheet } from './shareSheet.service';

const mockFileContents = new Map<string, string>();

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => {
    const uri = `${directory}/${name}`;
    return { uri, create: jest.fn(), write: (text: string) => mockFileContents.set(uri, text) };
  }),
}));

test('shares a link without treating a dismissal as a failure', async () => {
  await systemShareSheet.shareLink({ url: 'https://wishfall.example/e/a', title: 'Birthday' });

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'https://wishfall.example/e/a', failOnCancel: false }),
  );
});

test('shares text as a file in the cache directory', async () => {
  await systemShareSheet.shareFile({ name: 'data.json', mimeType: 'application/json', text: '{}' });

  const [options] = jest.mocked(Share.open).mock.lastCall!;
  expect([options.url, mockFileContents.get(options.url!)]).toEqual([
    'file:///cache/data.json',
    '{}',
  ]);
});
