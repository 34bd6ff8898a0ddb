// A stand-in for expo-file-system's File, Directory and Paths that keeps their documented failures:
// only file and content URIs are accepted, create needs `overwrite`, and delete throws on a missing file.

export const contentByUri = new Map();
export const readUris = [];
const directoryUris = new Set();

export const Paths = { cache: { uri: 'file:///cache' } };

function joinUri(parts) {
  const uri = parts.map((part) => part.uri ?? part).join('/');
  if (!/^(file:\/\/\/|content:\/\/)/.test(uri))
    throw new Error(`uri must be a file or content URI, received ${uri}`);
  return uri;
}

export class File {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return contentByUri.has(this.uri);
  }

  get size() {
    return contentByUri.get(this.uri).length;
  }

  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    if (!directoryUris.has(this.uri.replace(/\/[^/]+$/, ''))) {
      throw new Error(`${this.uri} has no parent directory`);
    }
    contentByUri.set(this.uri, '');
  }

  write(content, { encoding } = {}) {
    contentByUri.set(this.uri, encoding === 'base64' ? atob(content) : content);
  }

  async bytes() {
    readUris.push(this.uri);
    return contentByUri.get(this.uri);
  }

  delete() {
    if (!contentByUri.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}

export class Directory {
  static pickDirectoryAsync = jest.fn();

  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return directoryUris.has(this.uri);
  }

  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    directoryUris.add(this.uri);
  }

  createFile(fileName) {
    return new File(this, fileName);
  }

  delete() {
    if (!directoryUris.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    for (const uri of contentByUri.keys()) {
      if (uri.startsWith(`${this.uri}/`)) contentByUri.delete(uri);
    }
  }
}

export function resetFileSystem() {
  contentByUri.clear();
  directoryUris.clear();
  readUris.length = 0;
}
