import { fireEvent, screen } from '@testing-library/react-native';

import { ErrorReply, FakeServer } from '@tests/support/FakeServer';
import { openMeTabRow } from '@tests/support/members';

test.each(['k7m-4qx', 'Code: K7M4QX', 'K7M4QX is your invite code for Flat'])(
  'the refusal of %p is shown and the code is kept',
  async (text) => {
    const refusal = new ErrorReply(409, { code: 'invite_expired', message: 'This code has expired.' });
    await openMeTabRow(new FakeServer().setReply('POST /invites/K7M4QX/redeem', refusal), /^Join a home/);

    fireEvent.changeText(screen.getByLabelText('Invite code'), text);

    expect(await screen.findByText('This code has expired.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7M4QX');
  },
);
