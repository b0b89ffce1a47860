export class FileMissingError extends Error {
  name = 'FileMissingError';
  code = 'file_missing';

  constructor(fileName) {
    super(`fileName ${fileName} is not in the account's media directory`);
  }
}
