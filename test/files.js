// The phone's files, file picker and share sheet, as the backup code meets them.
const PICKER_COPY = "file:///app/tmp/app.dayboard-Inbox/backup.json";

/** `stored` maps each address to its bytes. `shared` lists the `{ name, text }` sent out. */
export const files = { stored: new Map(), shared: [], picked: null, fakeSize: null, isFull: false };

export function resetFiles() {
  files.stored.clear();
  Object.assign(files, { shared: [], picked: null, fakeSize: null, isFull: false });
}

/** What the picker returns next: bytes, text, or an object as JSON. Until then it is cancelled. */
export function offerFile(contents, uri = PICKER_COPY) {
  const isRaw = typeof contents === "string" || Buffer.isBuffer(contents);
  files.stored.set(uri, Buffer.from(isRaw ? contents : JSON.stringify(contents)));
  files.picked = uri;
}

class Entry {
  constructor(...path) {
    this.uri = path.join("/");
  }

  get exists() {
    return [...files.stored.keys()].some((uri) => uri.startsWith(this.uri));
  }

  delete() {
    for (const uri of files.stored.keys()) if (uri.startsWith(this.uri)) files.stored.delete(uri);
  }
}

class File extends Entry {
  get size() {
    return files.fakeSize ?? files.stored.get(this.uri).length;
  }

  create() {
    if (this.exists) throw new Error("it already exists");
    files.stored.set(this.uri, Buffer.alloc(0));
  }

  async bytes() {
    return new Uint8Array(files.stored.get(this.uri));
  }

  async write(text, { append } = {}) {
    if (files.isFull) throw new Error("No space left on device");
    const before = append ? [files.stored.get(this.uri)] : [];
    files.stored.set(this.uri, Buffer.concat([...before, Buffer.from(text)]));
  }
}

export const fileSystem = { File, Directory: Entry, Paths: { cache: "file:///app/cache" } };

export const documentPicker = {
  async getDocumentAsync() {
    const uri = files.picked;
    files.picked = null;
    return { canceled: !uri, assets: uri && [{ uri }] };
  },
};

export const sharing = {
  async shareAsync(uri) {
    files.shared.push({ name: uri.split("/").at(-1), text: files.stored.get(uri).toString() });
  },
};
