// Expo's mock of this call answers nothing. This one reads the files that its other mock holds.
jest.mock('expo-file-system/legacy', () => ({
  readDirectoryAsync: async (uri) => {
    const { Directory } = jest.requireActual('expo-file-system');
    const { exists, files } = new Directory(uri).info();
    if (!exists) throw new Error(`Directory '${uri}' could not be read`);
    return files;
  },
}));
