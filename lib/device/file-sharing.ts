import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync, type SharingOptions } from 'expo-sharing';
import { SharingUnavailableError, type PdfRequest } from './device-services';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Returns a path in the export directory at which no file exists. */
function prepareExportFile(fileName: string): File {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  if (file.exists) file.delete();
  return file;
}

async function shareFile(file: File, options: SharingOptions): Promise<void> {
  if (!(await isAvailableAsync())) throw new SharingUnavailableError();
  await shareAsync(file.uri, { ...options, dialogTitle: file.name });
}

export async function shareCsv(fileName: string, content: string): Promise<void> {
  const file = prepareExportFile(fileName);
  file.create();
  file.write(content);
  await shareFile(file, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export async function sharePdf(fileName: string, request: PdfRequest): Promise<void> {
  const { html, pageWidth, pageHeight, margin } = request;
  // iOS takes its margins from this option, and Android from the document's @page rule.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const { uri } = await printToFileAsync({ html, width: pageWidth, height: pageHeight, margins });
  const file = prepareExportFile(fileName);
  await new File(uri).move(file);
  await shareFile(file, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export async function deleteExportedFiles(): Promise<void> {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}
