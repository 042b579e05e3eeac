import { selectToolCounts } from '../db/studio';

export const loadToolCounts = (env) => env.db.read(selectToolCounts);
