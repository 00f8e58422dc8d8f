import { moveFile } from '@dr.pogodin/react-native-fs';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { withTimeout } from '../../utils/timeout';
import type { PdfJob, PdfPrinter, ShareableFile } from '../files';
import { shareable } from './files';

/** The library's iOS module never settles its promise if the web view fails to load. */
const PRINT_TIMEOUT_MS = 120_000;

async function print({ name, html, page }: PdfJob): Promise<ShareableFile> {
  // Android takes its margins from CSS, and iOS from `padding`.
  const cssMarginPt = Platform.OS === 'android' ? page.marginPt : 0;
  const { filePath } = await generatePDF({
    html: `${html}<style>@page{margin:${cssMarginPt}pt}</style>`,
    width: page.widthPt,
    height: page.heightPt,
    padding: page.marginPt,
    // eslint-disable-next-line no-restricted-syntax -- Paper is white in any theme. Left alone, iOS prints on beige.
    bgColor: '#ffffff',
    shouldPrintBackgrounds: true,
  });
  return shareable(name, 'application/pdf', path => moveFile(filePath, path));
}

const enqueuePrint = pLimit(1);

/** One job at a time: Android refuses a second, and iOS would never answer the first. */
export const pdf: PdfPrinter = {
  print: job =>
    enqueuePrint(() =>
      withTimeout(print(job), PRINT_TIMEOUT_MS, 'generatePDF'),
    ),
};
