import type { DocumentPage } from './documentPage';

/** Opens a PNG or JPEG file as a document of one page. */
export async function openImage(file: Blob): Promise<DocumentPage[]> {
  const image = new Image();
  // Unlike `decode()`, the load event does not fail on a very large image.
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = () => reject(new Error('file is not a readable image'));
    image.src = URL.createObjectURL(file);
  });

  const page: DocumentPage = {
    size: { width: image.naturalWidth, height: image.naturalHeight },
    render({ canvas, scale, offsetX, offsetY }) {
      const context = canvas.getContext('2d');
      if (!context) {
        return Promise.reject(new Error('canvas has no 2d context'));
      }
      context.imageSmoothingQuality = 'high';
      context.setTransform(scale, 0, 0, scale, offsetX, offsetY);
      context.drawImage(image, 0, 0);
      return Promise.resolve();
    },
  };
  return [page];
}
