import type { Background } from '../common/background.ts';
import { closeListings } from '../services/listings/close-listings.ts';
import { tellFollowers } from '../services/listings/tell-followers.ts';

export const dinnersBackground: Background = { jobs: [tellFollowers], sweeps: [closeListings] };
