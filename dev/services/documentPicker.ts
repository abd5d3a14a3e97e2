import type {
  DocumentKind,
  DocumentPickerService,
  PickedDocument,
} from '../../src/services';

const ACCEPTED_EXTENSIONS: Record<DocumentKind, string> = {
  audio: '.mp3,.m4a',
  hazardMap: '.pdf,.png,.jpg,.jpeg',
  spreadsheet: '.csv,.xlsx',
};

function toPickedDocument(file: File): PickedDocument {
  return {
    name: file.name,
    mimeType: file.type || null,
    sizeBytes: file.size,
    appendTo: (formData, fieldName) => formData.append(fieldName, file),
  };
}

export function createBrowserDocumentPicker(): DocumentPickerService {
  return {
    pickDocument: kind =>
      new Promise(resolve => {
        const input = document.createElement('input');
        input.type = 'file';
        input.accept = ACCEPTED_EXTENSIONS[kind];
        input.oncancel = () => resolve(null);
        input.onchange = () => {
          const file = input.files?.[0];
          resolve(file ? toPickedDocument(file) : null);
        };
        input.click();
      }),
  };
}
