import type { FileExchange, PickedFile, TextFile } from '../../src/services/fileExchange';

function pickFile(): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });
}

async function downloadFile({ name, mimeType, text }: TextFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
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
