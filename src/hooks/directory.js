import * as service from '../services/directory';
import { callService, pagedRead, screenRead, writeAction } from './data';

export const useNamePages = pagedRead('namePages', service.loadNamePage);
export const useTagTree = screenRead('tagTree', service.loadTagTree);
export const useListing = screenRead('listing', service.loadListing);
export const useMatches = screenRead('matches', service.loadMatches);
export const readTagTree = () => callService(service.loadTagTree);

export const storeNamed = writeAction(service.storeNamed);
export const addTagPath = writeAction(service.addTagPath);
export const changeTag = writeAction(service.changeTag);
export const eraseListing = writeAction(service.eraseListing);
