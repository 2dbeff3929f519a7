import { createExcerpt } from '../../../domain/notifications/createExcerpt';

it('joins the lines of a short text', () => {
  expect(createExcerpt('One\n\nTwo')).toBe('One Two');
});

it('shortens a long text without splitting an emoji', () => {
  expect(createExcerpt('😀'.repeat(200))).toBe(`${'😀'.repeat(139)}…`);
});
