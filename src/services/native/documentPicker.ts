import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';

import type {
  DocumentKind,
  DocumentPickerService,
  PickedDocument,
} from '../documentPicker';

// Providers label files inconsistently, so these are broad; the server checks the content.
const DOCUMENT_TYPES: Record<DocumentKind, string[]> = {
  audio: [types.audio],
  hazardMap: [types.pdf, types.images],
  spreadsheet: [types.csv, types.plainText, types.xls, types.xlsx].flat(),
};

function toPickedDocument({
  uri,
  name,
  type,
  size,
}: DocumentPickerResponse): PickedDocument {
  // Android refuses to send a multipart file that has no content type.
  const part = {
    uri,
    name: name ?? 'document',
    type: type ?? 'application/octet-stream',
  };
  return {
    name: part.name,
    mimeType: type,
    sizeBytes: size,
    appendTo: (formData, fieldName) => formData.append(fieldName, part),
  };
}

export function createNativeDocumentPicker(): DocumentPickerService {
  return {
    async pickDocument(kind) {
      try {
        const [document] = await pick({ type: DOCUMENT_TYPES[kind] });
        return toPickedDocument(document);
      } catch (error) {
        if (
          isErrorWithCode(error) &&
          error.code === errorCodes.OPERATION_CANCELED
        ) {
          return null;
        }
        throw error;
      }
    },
  };
}
