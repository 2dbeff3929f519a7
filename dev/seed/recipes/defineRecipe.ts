import type { Recipe } from '../../../domain/recipes/types';
import { COMMUNITY_MEMBERS, type CommunityMemberId } from '../communityMembers';
import { getSeedVenue } from '../venues/seedVenueList';

type Author = Pick<
  Recipe,
  'authorId' | 'authorName' | 'authorType' | 'venueId'
>;

type RecipeDefinition = Partial<Omit<Recipe, 'steps'>> &
  Pick<Recipe, 'id' | 'title' | 'method' | 'doseG' | 'waterG'> & {
    steps: [text: string, seconds: number, waterTargetG?: number][];
  };

export function getMemberAuthor(authorId: CommunityMemberId): Author {
  return {
    authorId,
    authorName: COMMUNITY_MEMBERS[authorId],
    authorType: 'community',
    venueId: null,
  };
}

export function getVenueAuthor(
  venueId: string,
  authorId: CommunityMemberId | 'venue-owner',
): Author {
  return {
    authorId,
    authorName: getSeedVenue(venueId).name,
    authorType: 'roaster',
    venueId,
  };
}

export function defineRecipe(
  author: Author,
  definition: RecipeDefinition,
): Omit<Recipe, 'createdAt'> {
  return {
    description: '',
    gear: [],
    grinder: null,
    grindSize: 'medium',
    grindSetting: '',
    waterTemperatureC: 94,
    tasteTags: [],
    visibility: 'public',
    ...author,
    ...definition,
    steps: definition.steps.map(([text, seconds, waterTargetG = null]) => ({
      text,
      seconds,
      waterTargetG,
    })),
  };
}
