import { HOUR_SEC, MINUTE_SEC, dateToWallSec, isCalendarDate } from './dates';
import { instantsAt } from './zones';

export const PHOTO_FOLDER = 'photos';
export const THUMBNAIL_FOLDER = 'thumbnails';
export const PHOTO_KEYS = ['id', 'path', 'width', 'height', 'takenSec'];

const EXIF_TIME = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T]([01]\d|2[0-3]):([0-5]\d):([0-5]\d)/;
const EXIF_OFFSET = /^([+-])(\d\d):(\d\d)/;

/** Two ledgers' photos can lie side by side, while a safety copy keeps the one that was replaced. */
export const photoPath = (profileId, photoId, extension) =>
  `${PHOTO_FOLDER}/${profileId}-${photoId}.${/^\w+$/.test(extension ?? '') ? extension.toLowerCase() : 'jpg'}`;

export const thumbnailPath = (path) => `${THUMBNAIL_FOLDER}/${path.split('/').at(-1)}`;

const toSeconds = (hours, minutes) => hours * HOUR_SEC + minutes * MINUTE_SEC;

/** When a picture was taken, or null. EXIF gives the camera's clock; without its offset, that is read in `zone`. */
export function parseTakenSec(exif, zone) {
  const [, year, month, day, hours, minutes, seconds] = EXIF_TIME.exec(exif?.DateTimeOriginal) ?? [];
  const date = `${year}-${month}-${day}`;
  if (!isCalendarDate(date)) return null;
  const [, sign, ...offset] = EXIF_OFFSET.exec(exif.OffsetTimeOriginal) ?? [];
  const [minuteSec] = sign
    ? [dateToWallSec(date) + toSeconds(hours, minutes) - Number(`${sign}1`) * toSeconds(...offset)]
    : instantsAt(date, `${hours}:${minutes}`, zone);
  return minuteSec === undefined ? null : minuteSec + Number(seconds);
}
