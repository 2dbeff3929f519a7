import { sanitizeLinkPath } from '../../../src/navigation/sanitizeLinkPath';

it.each([
  'venue/lantern-room',
  '/venue/lantern-room/thread?postId=post_1',
  'journal/calendar?localDate=2027-02-28',
])('keeps %s', path => {
  expect(sanitizeLinkPath(path)).toBe(path);
});

it.each([
  ['suggest-venue?position=here', 'suggest-venue'],
  ['journal/editor?prefill=v60', 'journal/editor'],
  ['journal/editor?localDate=2027-02-30', 'journal/editor'],
  ['journal/editor?localDate=2027', 'journal/editor'],
  ['scan?venueId=a%2Fb', 'scan'],
  ['scan?venueId', 'scan'],
  ['scan?venueId=a&venueId=b', 'scan?venueId=b'],
  ['recipe/v60?utm_source=chat#top', 'recipe/v60'],
])('reduces %s to %s', (path, expected) => {
  expect(sanitizeLinkPath(path)).toBe(expected);
});

it.each(['venue/a%2Fb', 'venue/%E0%A4%A', 'venue/..', 'venue/__name__'])(
  'rejects %s',
  path => {
    expect(sanitizeLinkPath(path)).toBeUndefined();
  },
);
