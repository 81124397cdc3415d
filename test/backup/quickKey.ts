import { referenceKey } from './referenceFormat';

/** Takes the place of the app's key derivation, which gives the same key but needs seconds under Jest. */
export default jest.fn(async (password, salt) => Uint8Array.from(referenceKey(password, salt)));
