/** Durable storage for photos and signatures. Every `path` is a relative media path. */
export interface LocalFileStore {
  /** Moves the temporary file at `sourceUri`, from the camera or the photo library, to `path`. */
  moveFile(sourceUri: string, path: string): Promise<void>;
  writeFile(path: string, base64: string): Promise<void>;
  /** Returns the content as Base64. Rejects when the file is missing. */
  readFile(path: string): Promise<string>;
  hasFile(path: string): Promise<boolean>;
  /** Returns the lower-case hex SHA-256 of the file's bytes. */
  hashFile(path: string): Promise<string>;
  /** Returns a URI that `Image` can display. */
  getFileUri(path: string): Promise<string>;
  /** Removes a file, or a directory with its contents. Resolves when `path` does not exist. */
  removePath(path: string): Promise<void>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface FileSharing {
  /** Opens the share sheet on the phone and downloads in the browser. Resolves on cancel too. */
  shareFile(file: SharedFile): Promise<void>;
}

export interface PdfDocument {
  /** Without the ".pdf" extension. */
  baseName: string;
  /** A complete A4 page with images as data URIs. */
  html: string;
}

export interface PdfExporter {
  /** Shares a PDF on the phone and opens the print dialog in the browser. */
  exportPdf(document: PdfDocument): Promise<void>;
}

export interface PickedDocument {
  fileName: string;
  byteLength: number;
  /** Separate from picking, so that an oversized file is refused without being read. */
  readBase64(): Promise<string>;
}

export interface DocumentPicker {
  /** Resolves null when the user cancels. */
  pickSpreadsheet(): Promise<PickedDocument | null>;
}
