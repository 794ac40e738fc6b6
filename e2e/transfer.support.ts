import type { Page } from '@playwright/test';
import { openFromMore, pressButton } from './support/app';
import { recordPickedFile } from './support/translation';

export function openTransfer(page: Page) {
  return openFromMore(page, /^Backup, export and import/);
}

/** Presses a button that opens the file picker, and picks a file that holds `contents`. */
export async function pickFile(page: Page, buttonName: RegExp, contents: string | Uint8Array) {
  const buffer = Buffer.from(contents);
  recordPickedFile(page, buffer.toString());
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await fileChooser.setFiles({
    name: 'file',
    mimeType: 'application/octet-stream',
    buffer,
  });
}
