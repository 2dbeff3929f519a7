import { friendCodeSchema } from '../../../domain/friends/friendCode';
import {
  formatFriendLink,
  parseFriendLink,
} from '../../../domain/friends/friendQr';

it.each(['abcd 2345', ' ABCD-2345\n', 'ａｂｃｄ　２３４５'])(
  'reads the code %j as ABCD2345',
  code => {
    expect(friendCodeSchema.validateSync({ code })).toEqual({
      code: 'ABCD2345',
    });
  },
);

it.each(['', 'ABCD234', 'ABCD23456', 'ABCD/234'])(
  'rejects the code %j',
  code => {
    expect(friendCodeSchema.isValidSync({ code })).toBe(false);
  },
);

it('parses the link that it formats', () => {
  const friendQr = { userId: 'user-1', token: 'ab'.repeat(16) };

  expect(parseFriendLink(formatFriendLink(friendQr))).toEqual(friendQr);
});

it.each([
  'https://example.com',
  'peaberry://friend/user-1',
  `peaberry://check-in/venue/1/${'a'.repeat(32)}`,
])('does not parse %s as a friend link', payload => {
  expect(parseFriendLink(payload)).toBeUndefined();
});
