import { ARTS_DOMAINS } from './areas/arts-topics';
import { COMMUNITY_DOMAINS } from './areas/community-topics';
import { EXERCISE_DOMAINS } from './areas/exercise-topics';
import { FAMILY_DOMAINS } from './areas/family-topics';
import { HEALTH_DOMAINS } from './areas/health-topics';
import { HOME_DOMAINS } from './areas/home-topics';
import { LEARNING_DOMAINS } from './areas/learning-topics';
import { LEISURE_DOMAINS } from './areas/leisure-topics';
import { MUSIC_DOMAINS } from './areas/music-topics';
import { NATURE_DOMAINS } from './areas/nature-topics';
import { RELATIONSHIPS_DOMAINS } from './areas/relationships-topics';
import { SPORTS_DOMAINS } from './areas/sports-topics';
import { WELLBEING_DOMAINS } from './areas/wellbeing-topics';
import { WORK_DOMAINS } from './areas/work-topics';
import { IDIOMS } from './idioms';
import { compileTaxonomy } from './taxonomy';

export const DOMAIN_DEFINITIONS = [
  ...ARTS_DOMAINS,
  ...COMMUNITY_DOMAINS,
  ...EXERCISE_DOMAINS,
  ...FAMILY_DOMAINS,
  ...HEALTH_DOMAINS,
  ...HOME_DOMAINS,
  ...LEARNING_DOMAINS,
  ...LEISURE_DOMAINS,
  ...MUSIC_DOMAINS,
  ...NATURE_DOMAINS,
  ...RELATIONSHIPS_DOMAINS,
  ...SPORTS_DOMAINS,
  ...WELLBEING_DOMAINS,
  ...WORK_DOMAINS,
];

export const DEFAULT_TAXONOMY = compileTaxonomy(DOMAIN_DEFINITIONS, IDIOMS);
