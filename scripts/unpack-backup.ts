import { existsSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import { open } from 'node:fs/promises';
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
const PRIVATE_FOLDER = 0o700;
const PRIVATE_FILE = 0o600;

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
  const made = [mkdirSync(folder, { mode: PRIVATE_FOLDER, recursive: true })];

  async function writeNew(filePath: string, content: string | Buffer): Promise<void> {
    const file = await open(filePath, 'wx', PRIVATE_FILE);
    made.push(filePath);
    await file.writeFile(content).finally(() => file.close());
  }

  try {
    mkdirSync(photoFolder, PRIVATE_FOLDER);
    made.push(photoFolder);
    const { manifest, missingPhotos } = await readBackup(
      source,
      password,
      {
        keepManifest: (asWritten) =>
          writeNew(path.join(folder, 'manifest.json'), `${JSON.stringify(asWritten, null, 2)}\n`),
        // The reader has checked that the id is a UUID, so it cannot name another folder.
        keepPhoto: (id, base64) =>
          writeNew(path.join(photoFolder, `${id}.jpg`), Buffer.from(base64, 'base64')),
      },
      { signal: interruption.signal },
    );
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
