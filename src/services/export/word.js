import { selectSpansWithBlocks, selectWrittenDates } from '../../db/diary';
import { selectPhotoPathsInSpan } from '../../db/exportedPhotos';
import { rangeStamp, parseDateRange } from '../../domain/dateRange';
import { listDates } from '../../domain/dates';
import { DIARY_LINK_KINDS } from '../../domain/diary';
import { answeredPrompts } from '../../domain/reflections';
import { Refusal } from '../../domain/refusal';
import { spanOfDates } from '../../domain/zones';
import { selectComposedPage, selectDiarySetting } from '../diary';
import { loadDayReflections } from '../reflections';
import { trackProgress } from '../transfer/progress';
import { saveZip } from '../transfer/zipWriter';
import { selectBlockExtent } from './extent';
import { addAlbum } from './wordPictures';
import { DOCUMENT_TYPE, addBody, addDocumentParts, paragraph, textRun } from './wordXml';

// For the progress bar: a photo takes about as long as the text of this many days.
const DAYS_PER_PHOTO = 40;

const plain = (text, styleId) => paragraph(textRun(text), styleId);
const led = (lead, rest) => paragraph(textRun(lead, 'bold') + textRun(rest));
const ownWords = (text) => textRun(text, 'shaded');

function proseXml({ lead, notes, rest }) {
  if (!notes.length) return led(lead, rest);
  const lines = [textRun(lead, 'bold'), ...notes.map(ownWords), textRun(rest)];
  return paragraph(lines.filter(Boolean).join(textRun('\n')));
}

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

function dayXml({ date, emotion, paragraphs, links, photos, ...page }, reflections, { album, format }) {
  const { t } = format;
  const addendum = page.addendum.trim();
  if (!paragraphs.length && !addendum && !reflections.length) return '';
  const pictures = photos.map((photo, index) =>
    album.place(photo, t('photo.position', { number: index + 1, total: photos.length })),
  );
  return [
    plain(format.date(date, 'long'), 'Heading1'),
    emotion ? led(t('export.word.emotion'), format.emotion(emotion.mean)) : '',
    addendum ? paragraph(ownWords(addendum)) : '',
    pictures.length ? paragraph(pictures.join(textRun(' '))) : '',
    paragraphs.length ? '' : plain(t('diary.empty')),
    ...paragraphs.map(proseXml),
    ...namesXml(links, format),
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
    const span = spanOfDates(range.first, range.last, env.clock.zone());
    const paths = await env.db.read((sql) => selectPhotoPathsInSpan(sql, span));
    const advance = trackProgress(onProgress, dates.length + paths.length * DAYS_PER_PHOTO);
    const album = await addAlbum(env, zip, { paths, format, onPhoto: () => advance(DAYS_PER_PHOTO) });
    await addBody(zip, async (put) => {
      await put(titleXml(range, setting));
      for (const date of dates) {
        const page = await env.db.read((sql) => selectComposedPage(sql, date, setting));
        await put(dayXml(page, await loadDayReflections(env, date), { album, format }));
        advance(1);
      }
    });
    await addDocumentParts(zip, album.parts);
  }

  const write = ({ signal, onProgress } = {}) =>
    saveZip(env, { name: `diary-${rangeStamp(range)}.docx`, signal }, (zip) => fill(zip, onProgress));
  return { mimeType: DOCUMENT_TYPE, write };
}
