import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Drawing } from './drawingNames';
import type { GeneratedJournal } from './journalBuilder';

export const drawingBytes = (drawing: Drawing): Uint8Array =>
  readFileSync(path.join(__dirname, 'drawings', `${drawing}.jpg`));

/** A generated journal's JPEG files by their paths. For Node only. */
export const photoFilesOf = (drawings: GeneratedJournal['drawings']) =>
  Object.fromEntries([...drawings].map(([filePath, drawing]) => [filePath, drawingBytes(drawing)]));
