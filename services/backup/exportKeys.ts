import { SALT_BYTES } from '@/rules/backup/header';
import { secureBytes } from '@/services/device/randomness';

import backupKeyFrom from './backupKeyFrom';

export interface SaltedKey {
  salt: Uint8Array;
  key: Uint8Array;
}

async function freshKey(password: string): Promise<SaltedKey> {
  const salt = secureBytes(SALT_BYTES);
  return { salt, key: await backupKeyFrom(password, salt) };
}

/** A key takes seconds on a phone, so a screen asks early, and gets the same one when it asks again. */
export function keyRemembered(): (password: string) => Promise<SaltedKey> {
  let last: { password: string; key: Promise<SaltedKey> } | undefined;
  return (password) => {
    if (last?.password !== password) last = { password, key: freshKey(password) };
    return last.key;
  };
}
