import { loadToolCounts } from '../services/studio';
import { screenRead } from './data';

export const useToolCounts = screenRead('toolCounts', loadToolCounts);
