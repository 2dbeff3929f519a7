import { buildClaim, findClaimObstacle } from '../../../domain/business/claims';
import { CLAIM_DETAILS } from '../../support/businessBuilders';
import { buildTestVenue } from '../../support/venueBuilders';

describe('findClaimObstacle', () => {
  it("allows a claim to another owner's venue", () => {
    const venue = buildTestVenue({ ownerIds: ['other'] });

    expect(findClaimObstacle('eva', venue, undefined)).toBeUndefined();
  });

  it("refuses a claim to the user's own venue", () => {
    const venue = buildTestVenue({ ownerIds: ['eva'] });

    expect(findClaimObstacle('eva', venue, undefined)).toBe('owned');
  });

  it('refuses a claim to a closed venue', () => {
    const venue = buildTestVenue({ status: 'closed' });

    expect(findClaimObstacle('eva', venue, undefined)).toBe('unlisted');
  });

  it.each([
    ['pending', 'pending'],
    ['rejected', undefined],
    ['revoked', undefined],
  ] as const)('after a %s claim returns %s', (status, expectedObstacle) => {
    const venue = buildTestVenue();
    const claim = { ...buildClaim('eva', venue.id, CLAIM_DETAILS), status };

    expect(findClaimObstacle('eva', venue, claim)).toBe(expectedObstacle);
  });
});
