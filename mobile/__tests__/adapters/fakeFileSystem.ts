/** The documented behaviour of the parts of expo-file-system that the adapters use. */
const DIRECTORY = Symbol("directory");

type UriPart = string | { uri: string };

export const entries = new Map<string, string | typeof DIRECTORY>();

export const Paths = {
  document: "file:///documents",
  cache: "file:///cache",
  join: (...parts: UriPart[]) =>
    parts.map((part) => (typeof part === "string" ? part : part.uri)).join("/"),
  info: (uri: string) => ({
    exists: entries.has(uri),
    isDirectory: entries.get(uri) === DIRECTORY,
  }),
};

export function resetFileSystem() {
  entries.clear();
  entries.set(Paths.document, DIRECTORY).set(Paths.cache, DIRECTORY);
}

class Entry {
  readonly uri: string;

  constructor(...parts: UriPart[]) {
    this.uri = Paths.join(...parts);
  }

  get exists() {
    return entries.has(this.uri);
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf("/")));
  }

  delete() {
    if (!this.exists) throw new Error(`"${this.uri}" does not exist`);
    for (const uri of entries.keys()) if (`${uri}/`.startsWith(`${this.uri}/`)) entries.delete(uri);
  }

  protected store(content: string | typeof DIRECTORY) {
    if (!this.parentDirectory.exists) throw new Error(`"${this.uri}" has no parent directory`);
    entries.set(this.uri, content);
  }
}

export class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`"${this.uri}" already exists`);
    if (intermediates && !this.parentDirectory.exists)
      this.parentDirectory.create({ intermediates });
    this.store(DIRECTORY);
  }
}

export class File extends Entry {
  get size() {
    return String(entries.get(this.uri)).length;
  }

  async text() {
    if (!this.exists) throw new Error(`"${this.uri}" does not exist`);
    return String(entries.get(this.uri));
  }

  /** Each character of an entry stands for one byte. */
  async bytes() {
    return Buffer.from(await this.text(), "latin1");
  }

  write(content: string | Uint8Array) {
    this.store(typeof content === "string" ? content : Buffer.from(content).toString("latin1"));
  }

  async move(destination: File) {
    destination.write(await this.text());
    this.delete();
  }
}
