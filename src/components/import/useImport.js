import { router } from 'expo-router';
import { useState } from 'react';
import { callService } from '../../hooks/data';
import { pickDocuments, runImport } from '../../hooks/importing';
import { i18n } from '../../i18n';
import { readImportFiles } from '../../services/import/files';
import { loadImportPreview } from '../../services/import/preview';
import { restoreFrom } from '../backup/restore';
import { withProgress } from '../export/ProgressSheet';

// Reading the files is about this much of the way to a preview.
const READING_SHARE = 0.4;

const partOf = ({ signal, onProgress }, from, to) => ({
  signal,
  onProgress: (share) => onProgress(from + share * (to - from)),
});

async function readAndPreview(sources, progress) {
  const files = await readImportFiles(sources, partOf(progress, 0, READING_SHARE));
  return {
    files,
    choices: {},
    ...(await callService(loadImportPreview, files, {}, partOf(progress, READING_SHARE, 1))),
  };
}

/**
 * An import in the making: the `files`, the keeper's `choices`, and the `question` or `plan` that they give, with the
 * new categories that were `pointed` at stored ones. Cancelling any step leaves the one before it on screen.
 */
export function useImport() {
  const [preview, setPreview] = useState(null);
  const [pointed, setPointed] = useState({});

  async function pick() {
    const next = await pickDocuments((sources) =>
      withProgress(i18n.t('import.reading'), (progress) => readAndPreview(sources, progress)).catch((error) =>
        error.code === 'import.errors.isBackup' ? restoreFrom(sources) : Promise.reject(error),
      ),
    );
    if (!next) return;
    setPointed({});
    setPreview(next);
  }

  async function choose(changes) {
    const { files } = preview;
    const choices = { ...preview.choices, ...changes };
    const next = await withProgress(i18n.t('import.reading'), (progress) =>
      callService(loadImportPreview, files, choices, progress),
    );
    if (next) setPreview({ files, choices, ...next });
  }

  async function confirm() {
    try {
      const step = await withProgress(i18n.t('import.working'), (progress) =>
        runImport(preview.plan, pointed, progress),
      );
      if (step) router.dismissTo(preview.plan.pieces.length ? '/' : '/directory');
    } catch (error) {
      if (error.code === 'import.errors.ledgerChanged') await choose({});
      throw error;
    }
  }

  return {
    ...preview,
    pointed,
    pick,
    confirm,
    point: (key, categoryId) => setPointed({ ...pointed, [key]: categoryId }),
    answer: (key, value) => choose({ answers: { ...preview.choices.answers, [key]: value } }),
    setColumns: (key, columns) => choose({ columns: { ...preview.choices.columns, [key]: columns } }),
    setZone: (zone) => choose({ zone }),
  };
}
