import { AxeBuilder } from '@axe-core/playwright';

export const WCAG_AA = { tags: ['wcag2a', 'wcag2aa'] };

/** What axe finds by all of its rules or those with `tags`, on the whole page or `within` a selector. */
export async function findViolations(page, { tags, within } = {}) {
  const axe = new AxeBuilder({ page }).options({ resultTypes: ['violations'] });
  if (tags) axe.withTags(tags);
  if (within) axe.include(within);
  return (await axe.analyze()).violations;
}

export const findSeriousViolations = async (page) =>
  (await findViolations(page)).filter(({ impact }) => impact === 'serious' || impact === 'critical');
