/** `audio`: MP3 or M4A. `hazardMap`: PDF, PNG or JPEG. `spreadsheet`: CSV or XLSX. */
export type DocumentKind = 'audio' | 'hazardMap' | 'spreadsheet';

export interface PickedDocument {
  name: string;
  /** Null when the document provider does not report it. */
  mimeType: string | null;
  /** Null when the document provider does not report it. */
  sizeBytes: number | null;
  /** Adds the file as the multipart field `fieldName`, without reading it into memory. */
  appendTo: (formData: FormData, fieldName: string) => void;
}

export interface DocumentPickerService {
  /** Resolves to null when the user cancels. */
  pickDocument: (kind: DocumentKind) => Promise<PickedDocument | null>;
}
