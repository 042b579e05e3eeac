import * as service from '../services/metricCharts';
import { callService, screenRead, writeAction } from './data';

export const useMetricCharts = screenRead('metricCharts', service.loadMetricCharts);
export const readMetricBlockCount = (id) => callService(service.loadMetricBlockCount, id);

export const eraseMetric = writeAction(service.eraseMetric);
