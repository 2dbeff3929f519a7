import {
  formatQrPayload,
  parseQrPayload,
} from '../../../domain/checkIn/qrPayload';

const CODE = { venueId: 'corner-cafe', version: 3, signature: 'ab'.repeat(16) };

it('formats a code as a deep link', () => {
  expect(formatQrPayload(CODE)).toBe(
    `peaberry://check-in/corner-cafe/3/${CODE.signature}`,
  );
});

it('parses a payload with surrounding whitespace', () => {
  expect(parseQrPayload(` ${formatQrPayload(CODE)}\n`)).toEqual(CODE);
});

it.each([
  ['empty text', ''],
  ['a web address', 'https://example.com/menu'],
  ['a Wi-Fi code', 'WIFI:S:Cafe;T:WPA;P:espresso;;'],
  ['a short signature', formatQrPayload({ ...CODE, signature: 'ab' })],
  ['a venue id with a path', formatQrPayload({ ...CODE, venueId: '../users' })],
  ['version 0', formatQrPayload({ ...CODE, version: 0 })],
])('rejects %s', (_, payload) => {
  expect(parseQrPayload(payload)).toBeUndefined();
});
