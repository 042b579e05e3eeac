import { getCalendars } from 'expo-localization';

let zone;

/** The Clock that services are handed. Asking the system for its zone is slow, so the answer is kept. */
export const deviceClock = {
  nowSec: () => Math.floor(Date.now() / 1000),
  zone: () => zone ?? rereadZone(),
};

export function rereadZone() {
  zone = getCalendars()[0].timeZone ?? 'UTC';
  return zone;
}
