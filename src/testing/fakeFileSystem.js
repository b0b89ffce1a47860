// An in-memory replacement for the parts of expo-file-system that the adapters use.

/** File contents by URI. */
export const fileContents = new Map();
const directoryUris = new Set();

export const Paths = { cache: 'file:///cache', document: 'file:///documents' };
export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };

export function resetFileSystem() {
  fileContents.clear();
  directoryUris.clear();
}

function listFileUris(directoryUri) {
  return [...fileContents.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));
}

function requireEntry(entry) {
  if (!entry.exists) {
    throw new Error(`${entry.uri} does not exist`);
  }
}

class Entry {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    this.name = this.uri.split('/').at(-1);
  }
}

export class Directory extends Entry {
  get exists() {
    return directoryUris.has(this.uri) || listFileUris(this.uri).length > 0;
  }

  create() {
    directoryUris.add(this.uri);
  }

  list() {
    requireEntry(this);
    return listFileUris(this.uri).map((uri) => new File(uri));
  }

  delete() {
    this.list().forEach((file) => file.delete());
    directoryUris.delete(this.uri);
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn(async (url, destination) => destination);

  get exists() {
    return fileContents.has(this.uri);
  }

  get size() {
    return fileContents.get(this.uri)?.length ?? 0;
  }

  async bytes() {
    return new TextEncoder().encode(fileContents.get(this.uri));
  }

  write(content) {
    requireEntry(new Directory(this.uri.slice(0, this.uri.lastIndexOf('/'))));
    fileContents.set(this.uri, content);
  }

  async move(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) {
      throw new Error(`${destination.uri} already exists`);
    }
    destination.write(fileContents.get(this.uri));
    this.delete();
  }

  delete() {
    requireEntry(this);
    fileContents.delete(this.uri);
  }
}

File.prototype.upload = jest.fn(async () => ({ status: 201, body: '{}', headers: {} }));
