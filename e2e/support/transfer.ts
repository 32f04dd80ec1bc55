import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import type { RawFile } from '../../src/rules/transfer/archive';

const tap = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

/** Taps "Export CSV", and returns the download. */
export async function downloadExport(page: Page): Promise<RawFile> {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Export CSV')]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Taps "Import or restore", and chooses a file. */
export async function chooseFile(page: Page, file: RawFile | Promise<RawFile>) {
  const { name, bytes } = await file;
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, 'Import or restore'),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}
