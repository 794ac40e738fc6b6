import type { GeneratedFile, PickedFile } from '../../src/services/fileExchange';

/** Each `pickFile` resolves to the next queued file, or is cancelled when there is none. */
export function createFakeFileExchange() {
  const queuedFiles: PickedFile[] = [];
  const savedFiles: GeneratedFile[] = [];
  const sharedFiles: (GeneratedFile & { message?: string })[] = [];
  const state = { saveOutcome: 'saved' as 'saved' | 'cancelled' | 'failed' };
  return {
    state,
    savedFiles,
    sharedFiles,
    queueFile(text: string, overrides: Partial<PickedFile> = {}) {
      const byteCount = new TextEncoder().encode(text).length;
      queuedFiles.push({ name: 'picked-file', byteCount, readText: async () => text, ...overrides });
    },
    pickFile: async () => queuedFiles.shift() ?? null,
    async saveFile(file: GeneratedFile) {
      if (state.saveOutcome === 'failed') {
        throw new Error('Simulated file write failure');
      }
      if (state.saveOutcome === 'saved') {
        savedFiles.push(file);
      }
      return state.saveOutcome === 'saved';
    },
    shareFile: async (file: GeneratedFile, message?: string) => void sharedFiles.push({ ...file, message }),
    async eraseCachedFiles() {},
  };
}
