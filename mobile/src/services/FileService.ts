export interface PickedFile {
  /** A local copy that stays readable after the app restarts. */
  uri: string;
  name: string;
  sizeBytes: number;
}

/** Each picker resolves to an empty list when the user cancels. Images are downscaled JPEGs. */
export interface FileService {
  /** One PDF, DOCX, XLSX, CSV, text or image file. */
  pickDocument(): Promise<PickedFile[]>;
  pickImages(maximumCount: number): Promise<PickedFile[]>;
  takePhoto(): Promise<PickedFile[]>;
  readBase64(uri: string): Promise<string>;
  /** Writes UTF-8 text and returns the file's URI. */
  writeTextFile(name: string, content: string): Promise<string>;
  /** Deletes every picked copy and written file. */
  deleteAllFiles(): Promise<void>;
}
