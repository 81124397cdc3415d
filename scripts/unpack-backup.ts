import { existsSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { createInstance } from 'i18next';

import translations from '@/locales/translations';
import BackupRefusal from '@/rules/backup/BackupRefusal';
import { isPassword, withAsciiDigits } from '@/rules/backup/password';
import { readBackup, readBackupHeader } from '@/services/backup/backupReader';
import refusalText from '@/services/backup/refusalText';
import type { ByteSource } from '@/types/backup';

import sourceOfPath from './lib/sourceOfPath';

/** What is unpacked is no longer encrypted, so only its owner may read it. */
const PRIVATE_FOLDER = { mode: 0o700 };
const NEW_PRIVATE_FILE = { mode: 0o600, flag: 'wx' };

/** On a terminal, readline takes over the echo, and with no output it has nowhere to send it. */
async function askPassword(): Promise<string> {
  const lines = createInterface({ input: process.stdin, terminal: process.stdin.isTTY });
  process.stderr.write('Password: ');
  const typed = await new Promise<string>((resolve) => {
    lines.once('line', resolve).once('close', () => resolve(''));
  });
  lines.close();
  process.stdin.destroy();
  process.stderr.write('\n');
  const password = withAsciiDigits(typed.trim());
  if (!isPassword(password)) throw new Error('A backup’s password is six digits.');
  return password;
}

async function unpackInto(folder: string, source: ByteSource, password: string): Promise<string> {
  const interruption = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM']) process.on(name, () => interruption.abort());
  const photoFolder = path.join(folder, 'photos');
  const manifestPath = path.join(folder, 'manifest.json');
  const made = [mkdirSync(folder, { ...PRIVATE_FOLDER, recursive: true })];
  try {
    mkdirSync(photoFolder, PRIVATE_FOLDER);
    made.push(photoFolder);
    await writeFile(manifestPath, '', NEW_PRIVATE_FILE);
    made.push(manifestPath);
    const { manifest, asWritten, missingPhotos } = await readBackup(
      source,
      password,
      // The reader has checked that the id is a UUID, so it cannot name another folder.
      (id, base64) =>
        writeFile(
          path.join(photoFolder, `${id}.jpg`),
          Buffer.from(base64, 'base64'),
          NEW_PRIVATE_FILE,
        ),
      { signal: interruption.signal },
    );
    await writeFile(manifestPath, `${JSON.stringify(asWritten, null, 2)}\n`);
    return [
      `Unpacked into ${folder}`,
      `People: ${manifest.people.length}`,
      `Gifts: ${manifest.gifts.length}`,
      `Photos: ${manifest.photos.length - missingPhotos}`,
      ...(missingPhotos > 0
        ? [`Photos already missing when the backup was made: ${missingPhotos}`]
        : []),
    ].join('\n');
  } catch (error) {
    for (const own of made) if (own) rmSync(own, { recursive: true, force: true });
    throw error;
  }
}

async function unpackBackup(args: string[]): Promise<string> {
  // npm runs a script in the project's root, not where it was called from.
  const [filePath, folder, ...extra] = args.map((arg) =>
    path.resolve(process.env.INIT_CWD ?? '', arg),
  );
  if (!filePath || !folder || extra.length > 0)
    throw new Error('Usage: npm run unpack-backup -- FILE FOLDER');
  if (existsSync(folder) && readdirSync(folder).length > 0) {
    throw new Error(`${folder} is not empty. Name a new or an empty folder.`);
  }
  const source = sourceOfPath(filePath);
  await readBackupHeader(source);
  return unpackInto(folder, source, await askPassword());
}

unpackBackup(process.argv.slice(2)).then(console.log, async (error: Error) => {
  const t = await createInstance().init({ resources: translations, lng: 'en' });
  console.error(error instanceof BackupRefusal ? refusalText(t, error) : error.message);
  process.exitCode = 1;
});
