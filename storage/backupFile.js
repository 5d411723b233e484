// Backup files on a phone: in through the system's file picker, out through its share sheet.
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const FOLDER = "Backups";
// Mail and storage apps often give a JSON file one of the other two types.
const TYPES = ["application/json", "text/plain", "application/octet-stream"];
// iOS hands over a copy of the chosen file, in here. Android hands over the person's own file.
const PICKER_COPY = /^file:.*\/tmp\/[^/]+-Inbox\//;

/** Resolves to `{ size, readBytes, release }`, or to null if none was chosen. */
export async function pickBackupFile() {
  const { assets } = await getDocumentAsync({ type: TYPES, copyToCacheDirectory: false });
  if (!assets) return null;
  const [{ uri }] = assets;
  const file = new File(uri);
  return {
    size: file.size,
    readBytes: () => file.bytes(),
    release: () => PICKER_COPY.test(uri) && file.delete(),
  };
}

/** Resolves to `{ size, share }`. The file outlives the sheet, as the receiver may read it later. */
export async function writeBackupFile(name, parts) {
  removeLastExport();
  const file = new File(Paths.cache, FOLDER, name);
  file.create({ intermediates: true });
  for (const part of parts) await file.write(part, { append: true });
  return {
    size: file.size,
    share: () => shareAsync(file.uri, { mimeType: TYPES[0], UTI: "public.json" }),
  };
}

export function removeLastExport() {
  const folder = new Directory(Paths.cache, FOLDER);
  if (folder.exists) folder.delete();
}
