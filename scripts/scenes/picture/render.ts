import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ModuleKind, ScriptTarget, transpile } from 'typescript';
import { launchOptions } from '../../chromium';
import type * as Easel from './easel';

// Software rendering gives the same pixels with or without a graphics card.
const SOFTWARE_WEBGL = [
  '--use-angle=swiftshader',
  '--enable-unsafe-swiftshader',
  '--disable-gpu-watchdog',
];

function easelModuleUrl(): string {
  const source = readFileSync(join(__dirname, 'easel.ts'), 'utf8');
  const script = transpile(source, { module: ModuleKind.ES2022, target: ScriptTarget.ES2022 });
  return `data:text/javascript;base64,${Buffer.from(script).toString('base64')}`;
}

/** Yields a PNG for each phase of the loop, which runs from 0 to 1. */
export async function* renderFrames(painting: Easel.Painting, phases: number[]) {
  const browser = await chromium.launch({
    ...launchOptions,
    args: [...launchOptions.args, ...SOFTWARE_WEBGL],
  });
  try {
    const page = await browser.newPage();
    const easel = await page.evaluateHandle<typeof Easel>(`import('${easelModuleUrl()}')`);
    const painter = await easel.evaluateHandle(
      ({ setUpEasel }, sent) => setUpEasel(sent),
      painting,
    );
    for (const phase of phases) {
      const dataUrl = await painter.evaluate((paint, sent) => paint(sent), phase);
      yield Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
    }
  } finally {
    await browser.close();
  }
}
