import type { FileExchange, GeneratedFile, PickedFile } from '../../src/services/fileExchange';

function convertToPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readText: () => file.text(),
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      resolve(file ? convertToPickedFile(file) : null);
    };
    input.click();
  });
}

async function downloadFile(file: GeneratedFile): Promise<void> {
  const content =
    'text' in file ? file.text : Uint8Array.from(atob(file.base64), character => character.charCodeAt(0));
  const href = URL.createObjectURL(new Blob([content], { type: file.mimeType }));
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  URL.revokeObjectURL(href);
}

/** Picks through a file input. Saving and sharing both download the file. */
export function createBrowserFileExchange(): FileExchange {
  return {
    pickFile,
    saveFile: file => downloadFile(file).then(() => true),
    shareFile: downloadFile,
    async eraseCachedFiles() {},
  };
}
