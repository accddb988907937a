import { t } from 'i18next';

import { parseCodeInput } from './codeInput';
import { INVITE_CODE_FORMAT } from './invites';

const SHARE_TEXT = t('members.invite.shareText', { code: 'WMANCE', home: 'HUT234', time: 'Sunday 17:46' });

test.each([
  ['Code: WM3NCE', '', 'WM3NCE'],
  ['INVITE CODE:WM3NCE', '', 'WM3NCE'],
  ['Open the app and accept “wm3-nce”.', '', 'WM3NCE'],
  ['It is WM3 NCE!', '', 'WM3NCE'],
  [SHARE_TEXT, '', 'WMANCE'],
  [`K7${SHARE_TEXT}`, 'K7', 'WMANCE'],
  ['WM3NCE is the code', 'WM', 'WM3NCE'],
  ['Open the app and accept', '', ''],
])('the invite text %p after %p gives %p', (text, previousCode, expectedCode) => {
  expect(parseCodeInput(text, previousCode, INVITE_CODE_FORMAT)).toBe(expectedCode);
});
