import { Directory, File, Paths } from 'expo-file-system';

const SHARE_DIRECTORY_NAME = 'Share';
// The directories in the cache that Expo's modules write to, and our own.
const DIRECTORY_NAMES = [
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
  'uploads',
  SHARE_DIRECTORY_NAME,
];
// Characters that are invalid in a file name or have a meaning in a file URI.
const RESERVED_CHARACTERS = /[\s/\\:*?"<>|#%[\]{}^`]+/g;

/** Deletes a File or a Directory. Their own `delete` throws if the entry does not exist. */
export function deleteIfExists(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

/** Returns an unused File for the share sheet. `fileName` may contain users' text. */
export function prepareShareFile(fileName) {
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  directory.create({ intermediates: true, idempotent: true });
  const file = new File(directory, fileName.replace(RESERVED_CHARACTERS, '-'));
  deleteIfExists(file);
  return file;
}

export function deleteTemporaryFiles() {
  DIRECTORY_NAMES.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
}
