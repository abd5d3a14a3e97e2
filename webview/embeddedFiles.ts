/** Decodes `base64` without the per-byte callback of `Uint8Array.from`. */
export function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes;
}

/**
 * Reads a file that the build embedded in this page. A `file://` origin can
 * use neither `fetch` nor range requests, so a page carries its own data.
 */
export function readEmbeddedFile(fileName: string): Uint8Array<ArrayBuffer> {
  const element = document.getElementById(`file:${fileName}`);
  if (!element) {
    throw new Error(`file "${fileName}" is not embedded in this page`);
  }
  return decodeBase64(element.textContent);
}
