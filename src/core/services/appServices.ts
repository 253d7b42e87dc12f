import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { MediaStore } from '../media/mediaStore';
import type { CaptureServices } from './captureServices';
import type { Clock } from './clock';
import type { DocumentPicker, FileSharing, LocalFileStore, PdfExporter } from './fileServices';

export interface FirebaseServices {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** The part of AsyncStorage that the app uses. Keep values under 500 KB and batches under 500 keys. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface NetworkStatus {
  /** False only when the device reports that it has no connection. */
  isOnline(): boolean;
  /** Returns the function that removes `listener`. */
  subscribe(listener: () => void): () => void;
}

/** Everything that differs between platforms. Each entry point builds one and passes it to `App`. */
export interface AppServices {
  firebase: FirebaseServices;
  mediaStore: MediaStore;
  keyValueStorage: KeyValueStorage;
  localFiles: LocalFileStore;
  networkStatus: NetworkStatus;
  fileSharing: FileSharing;
  pdfExporter: PdfExporter;
  documentPicker: DocumentPicker;
  /** Null in the office web app, which creates no reports. */
  capture: CaptureServices | null;
  clock: Clock;
  /** The device's BCP 47 language tag, which selects the CSV dialect. */
  locale: string;
}
