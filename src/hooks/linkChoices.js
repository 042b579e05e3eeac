import * as service from '../services/linkChoices';
import { liveRead, onceRead } from './data';

export const useLinkOptions = onceRead('linkOptions', service.loadLinkOptions);
export const usePreviousChoices = liveRead('previousChoices', service.loadPreviousChoices);
