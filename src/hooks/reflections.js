import * as service from '../services/reflections';
import { liveRead, onceRead, pagedRead, screenRead, writeAction } from './data';

export const useTemplates = screenRead('templates', service.listTemplates);
export const useTemplateToFill = onceRead('templateToFill', service.loadTemplate);
export const useReflectionToEdit = onceRead('reflectionToEdit', service.loadReflection);
export const useDayReflections = liveRead('dayReflections', service.loadDayReflections);
export const useReflectionPages = pagedRead('reflectionPages', service.loadReflectionPage);

export const storeTemplate = writeAction(service.storeTemplate);
export const eraseTemplate = writeAction(service.eraseTemplate);
export const storeReflection = writeAction(service.storeReflection);
export const eraseReflection = writeAction(service.eraseReflection);
