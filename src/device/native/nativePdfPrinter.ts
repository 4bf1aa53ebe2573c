import { moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { PAGE_MARGIN_MM } from '../../domain/reports/reportStyles';
import type { PdfPrinter } from '../services';
import { parseFileUrl } from './paths';
import { runFileWrite } from './runFileWrite';

const POINTS_PER_MM = 72 / 25.4;
const MARGIN_POINTS = PAGE_MARGIN_MM * POINTS_PER_MM;

const A4_PAGE_OPTIONS: FilePrintOptions = {
  width: 595,
  height: 842,
  // iOS only. Android takes its margins from the document's @page rule.
  margins: { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS },
  // Android only. By default its web view scales text by the system font size.
  textZoom: 100,
};

async function printPdf(html: string, destinationPath: string): Promise<void> {
  const result = await printToFileAsync({ html, ...A4_PAGE_OPTIONS });
  // When iOS renders no data, the library resolves instead of rejecting.
  if (!result?.uri) throw new Error('printToFileAsync resolved without a uri');

  const printedPath = parseFileUrl(result.uri);
  try {
    await moveFile(printedPath, destinationPath);
  } catch (error) {
    await unlink(printedPath).catch(() => undefined);
    throw error;
  }
}

export const nativePdfPrinter: PdfPrinter = {
  printToFile: (html, destination) => runFileWrite(destination, path => printPdf(html, path)),
};
