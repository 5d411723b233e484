// Backup files in a browser: in through its file chooser, out as a download.
import { getDocumentAsync } from "expo-document-picker";

const TYPE = "application/json";

let downloadUrl = null;

export async function pickBackupFile() {
  const { assets } = await getDocumentAsync({ type: TYPE, base64: false });
  if (!assets?.length) return null;
  const [{ file, uri }] = assets;
  return {
    size: file.size,
    readBytes: () => file.arrayBuffer(),
    release: () => URL.revokeObjectURL(uri),
  };
}

export async function writeBackupFile(name, parts) {
  removeLastExport();
  const blob = new Blob(parts, { type: TYPE });
  downloadUrl = URL.createObjectURL(blob);
  const link = Object.assign(document.createElement("a"), { href: downloadUrl, download: name });
  return { size: blob.size, share: async () => link.click() };
}

export function removeLastExport() {
  URL.revokeObjectURL(downloadUrl);
}
