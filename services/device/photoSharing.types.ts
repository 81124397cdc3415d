/** Hands a photo to the system's share sheet. Cancelling is no failure. */
export type SharePhoto = (uri: string) => Promise<void>;
