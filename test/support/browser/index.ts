export { expect } from '@playwright/test';

export { seedJournal } from '@/dev/seedBrowser';

export { expectAccessible } from './expectAccessible';
export { storedFiles, storedJournal, storedValues } from './stored';
export { test } from './watchedTest';
