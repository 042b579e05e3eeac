import { loadReview } from '../services/review';
import { screenRead } from './data';

export const useReview = screenRead('review', loadReview);
