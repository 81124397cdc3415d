/** A temporary file from the library or the camera. A shot has only its URI. */
export interface IncomingPicture {
  uri: string;
  name?: string;
  bytes?: number;
  /** EXIF's DateTimeOriginal, whatever the file holds there. */
  readExifTime?: () => Promise<unknown>;
}

export interface PhotoLibrary {
  /** The picker closes first, and then copies the photos, which takes a while from a cloud. */
  handsOverLate: boolean;
  /**
   * Resolves with nothing if the user cancels, and may resolve with more than `room`.
   * `beforeLeavingApp` is awaited where the system may end the app behind its picker.
   */
  choose(room: number, beforeLeavingApp: () => Promise<void>): Promise<IncomingPicture[]>;
  /** What was chosen in a picker that outlived the app. */
  recoverChoice(): Promise<IncomingPicture[]>;
}
