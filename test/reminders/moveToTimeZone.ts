import { runInThisContext } from 'node:vm';

// A test's `process.env` is a copy, and only the real one moves the clock.
const { env } = runInThisContext('process');
const homeZone = env.TZ;

afterEach(() => {
  if (homeZone === undefined) delete env.TZ;
  else env.TZ = homeZone;
});

/** Lasts until the end of the test. */
export default function moveToTimeZone(zone) {
  env.TZ = zone;
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
}
