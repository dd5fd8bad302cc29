import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import type { UploadFile } from './apiClient';

export interface PickedFile {
  name: string;
  /** Undefined if the file's provider does not report it. */
  byteCount: number | undefined;
  /** The value for `ApiUpload.file`. */
  file: UploadFile;
}

function toPickedFile({ uri, name, size, mimeType, file }: DocumentPickerAsset): PickedFile {
  // Android refuses a multipart file part that has no content type.
  const descriptor = { uri, name, type: mimeType ?? 'application/octet-stream' };
  return { name, byteCount: size, file: file ?? descriptor };
}

async function openPicker(mimeTypes: string[], multiple: boolean): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, multiple, base64: false });
  return (assets ?? []).map(toPickedFile);
}

/** Opens the system's file picker for one file. Returns null if the user cancels. */
export async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const [pickedFile] = await openPicker(mimeTypes, false);
  return pickedFile ?? null;
}

/** Opens the system's file picker for many files. Returns none if the user cancels. */
export function pickFiles(mimeTypes: string[]): Promise<PickedFile[]> {
  return openPicker(mimeTypes, true);
}
