import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { screen } from 'expo-router/testing-library';
import { decode } from 'jpeg-js';
import { deviceFiles } from '../../src/platform/files';
import { blankJpeg } from '../support/imageManipulator';
import { launchApp, tap, wait } from '../support/phoneApp';
import { phone } from '../support/phoneDevice';

function shownWidths() {
  const widthAt = ({ uri }) => decode(readFileSync(fileURLToPath(uri))).width;
  return screen.getAllByTestId('picture').map(({ props }) => widthAt([props.source].flat()[0]));
}

test.each(['/diary', '/block/work'])('%s draws a stored photo small, and its viewer whole', async (url) => {
  async function seed(ledger) {
    const file = await deviceFiles.create('photos/old.jpg');
    await file.write(blankJpeg(800, 600)).then(file.close);
    await ledger.addBlock('Work', '09:00', '10:00', { id: 'work', photos: [{ path: 'photos/old.jpg' }] });
  }
  await launchApp({ url, seed });
  await screen.findByTestId('picture');
  expect([shownWidths(), phone.heldImages.size]).toEqual([[448], 0]);
  await tap('Photo 1 of 1');
  await wait();
  expect(shownWidths().at(-1)).toBe(800);
});
