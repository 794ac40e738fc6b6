import { errorCodes, isErrorWithCode, pick, saveDocuments } from '@react-native-documents/picker';
import { toByteArray as decodeBase64 } from 'base64-js';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import type { FileExchange, GeneratedFile } from '../fileExchange';

const EXPORT_NAME_PATTERN = /^divo-.+\.\w+$/;

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

/** Returns the file's URI. The system evicts the file; a receiving app may read it after the sheet closes. */
async function writeCacheFile(file: GeneratedFile): Promise<string> {
  const path = `${Dirs.CacheDir}/${file.name}`;
  await ('text' in file
    ? FileSystem.writeFile(path, file.text)
    : FileSystem.writeFile(path, file.base64, 'base64'));
  return encodeURI(`file://${path}`);
}

export function createDeviceFileExchange(): FileExchange {
  return {
    async pickFile() {
      // No type filter: mail and chat apps often store .ics and .json files as application/octet-stream.
      const documents = await pick().catch(ignoreCancellation);
      if (documents === null) {
        return null;
      }
      const [{ name, size, uri }] = documents;
      return {
        name: name ?? '',
        byteCount: size,
        readText: () => FileSystem.readFile(uri),
        readBytes: async () => decodeBase64(await FileSystem.readFile(uri, 'base64')),
      };
    },

    async saveFile(file) {
      const documents = await saveDocuments({
        sourceUris: [await writeCacheFile(file)],
        fileName: file.name,
        mimeType: file.mimeType,
        copy: true,
      }).catch(ignoreCancellation);
      // Android reports a failed copy in the result and does not reject.
      if (documents?.[0].error) {
        throw new Error(`file (${file.name}) was not saved: ${documents[0].error}`);
      }
      return documents !== null;
    },

    async shareFile(file, message) {
      await Share.open({
        url: await writeCacheFile(file),
        type: file.mimeType,
        message,
        failOnCancel: false,
      });
    },

    async eraseCachedFiles() {
      const names = (await FileSystem.ls(Dirs.CacheDir)).filter(name => EXPORT_NAME_PATTERN.test(name));
      await Promise.all(names.map(name => FileSystem.unlink(`${Dirs.CacheDir}/${name}`)));
    },
  };
}
