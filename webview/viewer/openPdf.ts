import {
  getDocument,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
// Registers the parser on this thread, because `file://` cannot load a worker script.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { readEmbeddedFile } from '../embeddedFiles';
import type { DocumentPage } from './documentPage';

/** pdf.js downsamples an embedded image that would need a larger canvas. */
const MAX_IMAGE_CANVAS_BYTES = 64 * 1024 * 1024;

/** Serves the CMaps, fonts and image decoders that pdf.js would otherwise fetch. */
class EmbeddedDataFactory {
  fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return new Promise(resolve => resolve(readEmbeddedFile(filename)));
  }
}

/** Opens a PDF file. Only its drawing is used: no links, forms or scripts. */
export async function openPdf(file: Blob): Promise<DocumentPage[]> {
  const pdf = await getDocument({
    data: await file.arrayBuffer(),
    BinaryDataFactory: EmbeddedDataFactory,
    useWorkerFetch: false,
    canvasMaxAreaInBytes: MAX_IMAGE_CANVAS_BYTES,
  }).promise;

  const pages = await Promise.all(
    Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)),
  );
  return pages.map(toDocumentPage);
}

function toDocumentPage(page: PDFPageProxy): DocumentPage {
  const { width, height } = page.getViewport({ scale: 1 });
  return {
    size: { width, height },
    async render({ canvas, scale, offsetX, offsetY, signal }) {
      const viewport = page.getViewport({ scale, offsetX, offsetY });
      const task = page.render({ canvas, viewport });
      signal.addEventListener('abort', () => task.cancel());
      await task.promise;
    },
    release: () => page.cleanup(),
  };
}
