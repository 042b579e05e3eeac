import * as service from '../services/blockEditor';
import { onceRead } from './data';
import { undoableAction } from './history';

export const useBlockToEdit = onceRead('blockToEdit', service.loadBlockToEdit);

export const saveBlockDraft = undoableAction(service.saveBlockDraft);
