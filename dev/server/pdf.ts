import { chromium } from '@playwright/test';
import type { IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import type { PdfJob } from '../../src/services/files';
import { chromiumOptions } from '../scripts/browser';

/** Prints the HTML that a phone would hand to its web view. */
export async function printPdf(request: IncomingMessage): Promise<Uint8Array> {
  const { html, page } = (await json(request)) as PdfJob;
  const browser = await chromium.launch(chromiumOptions());
  try {
    const tab = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await tab.setContent(
      `${html}<style>@page{size:${page.widthPt}pt ${page.heightPt}pt;margin:${page.marginPt}pt}</style>`,
    );
    return await tab.pdf({ preferCSSPageSize: true, printBackground: true });
  } finally {
    await browser.close();
  }
}
