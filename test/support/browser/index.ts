export { expect } from '@playwright/test';

export { seedJournal } from '@/dev/seedBrowser';

export * from './controls';
export { expectAccessible } from './expectAccessible';
export { fillStorage } from './fillStorage';
export { openApp } from './openApp';
export { storedFiles, storedJournal, storedValues } from './stored';
export * from './tiles';
export { test } from './watchedTest';
