/** Opens the app's page in the system's settings. A browser has no such link. */
export type OpenSystemSettings = (() => void) | undefined;
