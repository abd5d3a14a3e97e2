import type { PickedDocument } from '../../src/services';

/** Builds a result for `services.documentPicker.pickDocument.mockResolvedValue`. */
export function buildPickedDocument(
  overrides: Partial<PickedDocument> = {},
): PickedDocument {
  const name = overrides.name ?? 'recording.mp3';
  return {
    name,
    mimeType: 'audio/mpeg',
    sizeBytes: 1024,
    appendTo: (formData, fieldName) => formData.append(fieldName, name),
    ...overrides,
  };
}
