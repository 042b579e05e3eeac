import { selectSpansWithBlocks, selectWrittenDates } from '../../db/diary';
import { rangeStamp, parseDateRange } from '../../domain/dateRange';
import { listDates } from '../../domain/dates';
import { DIARY_LINK_KINDS } from '../../domain/diary';
import { answeredPrompts } from '../../domain/reflections';
import { Refusal } from '../../domain/refusal';
import { spanOfDates } from '../../domain/zones';
import { selectComposedPage, selectDiarySetting } from '../diary';
import { loadDayReflections } from '../reflections';
import { selectBlockExtent } from './extent';
import { createAlbum } from './wordPictures';
import { DOCUMENT_TYPE, addBody, addDocumentParts, paragraph, textRun } from './wordXml';
import { saveZip } from '../transfer/zipWriter';

// The part of the progress bar that goes to the text. The photos take the rest.
const TEXT_SHARE = 0.7;

const plain = (text, styleId) => paragraph(textRun(text), styleId);
const led = (lead, rest) => paragraph(textRun(lead, { bold: true }) + textRun(rest));

/** The dates of a range that may have something to tell. None if nothing in it does. */
async function selectDatesToTell(sql, env, range) {
  const written = await selectWrittenDates(sql, range);
  const span = spanOfDates(range.first, range.last, env.clock.zone());
  if (!(await selectSpansWithBlocks(sql, [span])).length) return written.sort();
  const extent = await selectBlockExtent(sql, env);
  const recorded = listDates([range.first, extent.first].sort()[1], [range.last, extent.last].sort()[0]);
  return [...new Set([...recorded, ...written])].sort();
}

function namesXml(links, { t, list }) {
  return DIARY_LINK_KINDS.map((kind) => {
    const names = links.filter((link) => link.kind === kind).map((link) => link.name);
    return names.length ? led(t(`export.word.${kind}`), list(names)) : '';
  });
}

function reflectionXml(reflection) {
  const answers = answeredPrompts(reflection).map(({ prompt, answer }) => led(prompt, `\n${answer}`));
  return plain(reflection.templateName, 'Heading2') + answers.join('');
}

async function dayXml({ date, paragraphs, links, photos, ...page }, reflections, { album, format }) {
  const { t } = format;
  const addendum = page.addendum.trim();
  if (!paragraphs.length && !addendum && !reflections.length) return '';
  const pictures = [];
  for (const [index, photo] of photos.entries()) {
    pictures.push(await album.place(photo, t('photo.position', { number: index + 1, total: photos.length })));
  }
  return [
    plain(format.date(date, 'long'), 'Heading1'),
    paragraphs.length ? '' : plain(t('diary.empty')),
    ...paragraphs.map(({ lead, rest }) => led(lead, rest)),
    ...namesXml(links, format),
    pictures.length ? paragraph(pictures.join(textRun(' '))) : '',
    addendum ? plain(t('diary.addendum.label'), 'Heading2') + plain(addendum) : '',
    ...reflections.map(reflectionXml),
  ].join('');
}

function titleXml({ first, last }, { nowSec, format }) {
  const dates = first === last ? format.date(first) : `${format.date(first)} – ${format.date(last)}`;
  const about = format.t('export.word.about', { dates, time: format.dateTime(nowSec, 'medium') });
  return plain(format.t('tabs.diary'), 'Title') + plain(about, 'Subtitle');
}

/** As `planLedgerExport`, for the diary. Days with nothing to tell are left out. */
export async function planDiaryExport(env, picked, format) {
  const range = parseDateRange(picked);
  const dates = await env.db.read((sql) => selectDatesToTell(sql, env, range));
  if (!dates.length) throw new Refusal('export.errors.empty');

  async function fill(zip, onProgress) {
    const setting = await env.db.read((sql) => selectDiarySetting(sql, env, format));
    const album = createAlbum(env, format);
    await addBody(zip, async (put) => {
      await put(titleXml(range, setting));
      for (const [index, date] of dates.entries()) {
        const page = await env.db.read((sql) => selectComposedPage(sql, date, setting));
        await put(await dayXml(page, await loadDayReflections(env, date), { album, format }));
        onProgress((TEXT_SHARE * (index + 1)) / dates.length);
        await zip.pace();
      }
    });
    await addDocumentParts(zip, album.parts());
    await album.addFiles(zip, (share) => onProgress(TEXT_SHARE + (1 - TEXT_SHARE) * share));
  }

  const write = ({ signal, onProgress = () => {} } = {}) =>
    saveZip(env, { name: `diary-${rangeStamp(range)}.docx`, signal }, (zip) => fill(zip, onProgress));
  return { mimeType: DOCUMENT_TYPE, write };
}
