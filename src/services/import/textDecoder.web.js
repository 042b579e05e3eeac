// The browser's own, which saves the tables of the East Asian encodings.
export { TextDecoder, getBOMEncoding } from '@exodus/bytes/encoding-browser.js';
