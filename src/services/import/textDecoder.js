// Expo's own TextDecoder knows only UTF-8.
export { TextDecoder, getBOMEncoding } from '@exodus/bytes/encoding.js';
