import { loadBlockPage } from '../services/blockList';
import { pagedRead } from './data';

export const useBlockPages = pagedRead('blockPages', loadBlockPage);
