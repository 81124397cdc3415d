/** An address that shows a file. In a browser it holds the file in memory until it is released. */
export interface FileLink {
  uri: string;
  release(): void;
}

/** The app's own files. Every path is relative to the document directory. */
export interface FileStore {
  /** The paths of all the files below a folder, at any depth. */
  list(folder: string): Promise<string[]>;
  /** In bytes, or undefined where there is no such file. */
  size(path: string): Promise<number | undefined>;
  readBase64(path: string): Promise<string | undefined>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** A file that is already gone counts as removed. */
  remove(path: string): Promise<void>;
  /** Undefined where there is no such file. */
  link(path: string): Promise<FileLink | undefined>;
  /** Moves a temporary file to a path, in place of what is there. */
  adopt(temporaryUri: string, path: string): Promise<void>;
  /** Frees what the picker, the camera or `shrinkPicture` left behind. It never fails. */
  dropTemporary(uri: string): void;
}
