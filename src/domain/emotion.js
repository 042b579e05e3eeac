import { sumOf } from './spans';

/** The `mean` of stretches ({ emotion, seconds }) by their length, with the number of `blocks` that have one. Or null. */
export function meanEmotion(stretches) {
  const felt = stretches.filter(({ emotion, seconds }) => emotion !== null && seconds > 0);
  if (!felt.length) return null;
  const weighted = sumOf(felt, ({ emotion, seconds }) => emotion * seconds);
  return { mean: weighted / sumOf(felt, ({ seconds }) => seconds), blocks: felt.length };
}

/** The step of the scale that a mean is nearest to. Halves round away from neutral on both sides. */
export const nearestEmotion = (mean) => Math.sign(mean) * Math.round(Math.abs(mean)) || 0;
