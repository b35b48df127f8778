import { useEffect, useState, type ReactElement } from 'react';
import type { PdfViewerProps } from '../../../mobile/src/services/NativeComponents';

const RENDER_SCALE = 2;

async function renderPages(bytes: Uint8Array): Promise<string[]> {
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  GlobalWorkerOptions.workerSrc = new URL(
    'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
    import.meta.url,
  ).href;
  // PDF.js takes ownership of the buffer, so it gets a copy.
  const pdf = await getDocument({ data: bytes.slice(), verbosity: 0 }).promise;
  const imageUrls: string[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    await page.render({ canvas, viewport }).promise;
    imageUrls.push(canvas.toDataURL());
  }
  await pdf.destroy();
  return imageUrls;
}

interface CanvasPdfViewerProps extends PdfViewerProps {
  readBytes(uri: string): Uint8Array;
}

export function CanvasPdfViewer({ uri, readBytes, onError }: CanvasPdfViewerProps): ReactElement {
  const [imageUrls, setImageUrls] = useState<string[]>([]);
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => {
    Promise.resolve(uri).then(readBytes).then(renderPages).then(setImageUrls, setError);
  }, [uri, readBytes]);

  useEffect(() => {
    if (error) onError(error);
  }, [error, onError]);

  return (
    <div style={{ flex: 1, overflowY: 'auto', padding: 12 }}>
      {imageUrls.map((imageUrl, index) => (
        <img key={index} src={imageUrl} alt={`Page ${index + 1}`} width="100%" />
      ))}
    </div>
  );
}
