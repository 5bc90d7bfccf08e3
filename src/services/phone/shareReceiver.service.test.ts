import ShareMenu, { type Share } from 'react-native-share-menu';
import { shareMenuReceiver } from './shareReceiver.service';

jest.mock('react-native-share-menu', () => ({
  getInitialShare: jest.fn(),
  addNewShareListener: jest.fn(),
}));

const LINK = 'https://shop.example/lamp';
const androidShare = { mimeType: 'text/plain', data: LINK };

/** Mirrors the native modules: a share stays stored until `getInitialShare` reads it. */
function mockNativeModule(storedShare: Share) {
  let emitShare: (share: Share) => void;
  jest.mocked(ShareMenu.getInitialShare).mockImplementation(callback => {
    callback(storedShare);
    storedShare = null;
  });
  jest.mocked(ShareMenu.addNewShareListener).mockImplementation(callback => {
    emitShare = callback;
    return { remove: jest.fn() };
  });
  return (share: Share) => {
    storedShare = share;
    emitShare(share);
  };
}

function collectSharedTexts() {
  const texts: string[] = [];
  shareMenuReceiver.subscribe(text => texts.push(text));
  return texts;
}

test.each([
  ['Android', androidShare],
  ['iOS', { data: [androidShare] }],
])('reports the share that launched the app on %s', (_platform, share) => {
  mockNativeModule(share);

  expect(collectSharedTexts()).toEqual([LINK]);
});

test.each([null, { data: null }, { data: [] }, { mimeType: 'text/plain', data: null }])(
  'ignores the empty share %j',
  share => {
    mockNativeModule(share);

    expect(collectSharedTexts()).toEqual([]);
  },
);

test('reports a share that arrives while the app runs', () => {
  const receiveShare = mockNativeModule(null);
  const texts = collectSharedTexts();

  receiveShare(androidShare);

  expect(texts).toEqual([LINK]);
});

test('does not repeat a delivered share to the next subscriber', () => {
  const receiveShare = mockNativeModule(null);
  collectSharedTexts();
  receiveShare(androidShare);

  expect(collectSharedTexts()).toEqual([]);
});
