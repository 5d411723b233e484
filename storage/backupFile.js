// Backup files on a phone: in through the system's file picker, out through its share sheet.
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const EXPORTS = "Backups";
// Where expo-document-picker puts its copy of the chosen file.
const IMPORTS = "DocumentPicker";
// Mail and storage apps often give a JSON file one of the other two types.
const TYPES = ["application/json", "text/plain", "application/octet-stream"];

/** Resolves to `{ size, readBytes }`, or to null if none was chosen. */
export async function pickBackupFile() {
  const { assets } = await getDocumentAsync({ type: TYPES });
  if (!assets) return null;
  const file = new File(assets[0].uri);
  return { size: file.size, readBytes: () => file.bytes() };
}

/** Resolves to `{ size, share }`. The file outlives the sheet, as the receiver may read it later. */
export async function writeBackupFile(name, parts) {
  removeFolder(EXPORTS);
  const file = new File(Paths.cache, EXPORTS, name);
  file.create({ intermediates: true });
  for (const part of parts) await file.write(part, { append: true });
  return {
    size: file.size,
    share: () => shareAsync(file.uri, { mimeType: TYPES[0], UTI: "public.json" }),
  };
}

export function removeFileCopies() {
  [EXPORTS, IMPORTS].forEach(removeFolder);
}

function removeFolder(name) {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}
