// Stands in for expo-file-system/legacy, as far as copying from an Android content address goes.
import { readFileSync } from 'node:fs';
import { pathOfContent } from './documentPicker';
import { File } from './fileSystem';

export const copyAsync = async ({ from, to }) => new File(to).write(readFileSync(pathOfContent(from)));
