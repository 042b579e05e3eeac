import * as service from '../services/metricDefs';
import { liveRead, writeAction } from './data';

export const useMetricDefs = liveRead('metricDefs', service.listMetricDefs);

export const saveMetricDef = writeAction(service.saveMetricDef);
