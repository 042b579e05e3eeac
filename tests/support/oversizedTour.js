import { crowdedDate } from '../../bench/life/crowdedDay';
import { TEXT_LIMITS } from '../../src/domain/text';
import { formatIn } from './format';
import { TODAY } from './ledger';
import { takeStep } from './tour';

/** The generator's options for the ledger that this tour needs. */
export const OVERSIZED_LIFE = { years: 0.25, crowdedDay: true, loadedBlock: true, names: 100 };

const PHOTOS = Array(3).fill('tests/support/pictures/blue.png');

/** Runs in the page, so that photos stay on their way. */
function stallDisk() {
  FileSystemFileHandle.prototype.createWritable = () => new Promise(() => {});
}

/** Like `tourApp`, for what is folded, counted or refused because of its size. */
export async function tourOversized(context, visit) {
  const { app, page, language } = context;
  const { t, date } = formatIn(language);
  async function stop(name, ...steps) {
    for (const step of steps) await takeStep(context, step);
    await visit(name);
  }
  const crowdedDay = { row: new RegExp(`^${date(crowdedDate(TODAY), 'long')}`) };
  await stop('crowded day', '/', 'calendar.open', 'calendar.previousMonth', crowdedDay, { says: 'ledger.crowd' });
  await stop('folded diary', { name: 'tabs.diary', role: 'tab' }, { says: 'common.showMore' });
  await app.field(t('diary.addendum.label')).fill(''.padEnd(TEXT_LIMITS.addendum + 1, 'word '));
  await stop('refused addendum', { says: 'diary.addendum.tooLong' });
  await stop('folded block', '/block/loaded', { says: 'common.showMore' });
  await page.evaluate(stallDisk);
  const library = { name: 'photo.sources.library', files: PHOTOS };
  await stop('counted photos', 'photo.add', library, { says: 'photo.addingCount' });
}
