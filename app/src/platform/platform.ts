import type { FileContent, Language } from '@attendance/contract';
import type { ComponentType } from 'react';
import type { Monitor } from './monitor';
import type { Notifier } from './notifier';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Resolves once the value is stored, and rejects if it cannot be. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface RefreshTokenStore {
  /** With 'cookie' the browser holds the token, and this store is always empty. */
  transport: 'body' | 'cookie';
  read(): Promise<string | null>;
  write(token: string | null): Promise<void>;
}

/** Tells the other tabs who is signed in. `null` is nobody. */
export interface SessionChannel {
  publishUserId(userId: string | null): void;
  subscribeToUserId(listener: (userId: string | null) => void): void;
}

export interface DeviceLocale {
  languageTags: readonly string[];
  timeZone: string;
}

export interface ExternalPages {
  /** Where an operator's page sends the payer afterwards. */
  paymentReturnTarget: 'app' | 'web';
  /** On a phone this resolves when the page closes. A browser leaves the app instead. */
  openPaymentPage(url: string): Promise<void>;
  openDocument(url: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  size: number;
  /** A local address that an image component or the QR decoder can load. */
  uri: string;
  readBytes(): Promise<Uint8Array>;
}

export interface DeviceFiles {
  /** The pickers resolve to null when the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<PickedFile | null>;
  pickImage(): Promise<PickedFile | null>;
  /** Downloads in a browser and opens the share sheet on a phone. */
  saveFile(file: FileContent): Promise<void>;
  printHtml(html: string): Promise<void>;
}

export interface SystemAppearance {
  language: Language;
  isDark: boolean;
  backgroundColor: string;
  focusColor: string;
}

/** Everything that differs between phones and browsers. An entry point hands in one implementation. */
export interface KeyboardFocus {
  /** Focuses the screen in front, or the control that the user left it by. */
  enterScreen: () => void;
  /** Focuses the input that the topmost dialog starts with, if any. */
  enterDialog: () => void;
}

export interface Platform {
  serverUrl: string;
  /** The origin of links that are shared with other people. */
  webUrl: string;
  linkPrefixes: string[];
  deviceName: string;
  locale: DeviceLocale;
  storage: KeyValueStorage;
  /** Asks a browser not to evict `storage`. A phone never does. */
  requestPersistentStorage?: () => Promise<unknown>;
  refreshTokens: RefreshTokenStore;
  /** A phone has no tabs, and so no channel. */
  sessionChannel?: SessionChannel;
  /** Deletes what a user leaves on a phone outside `storage`: exported or picked files, and notifications. */
  deleteUserData?: () => Promise<void>;
  notifier: Notifier;
  monitor: Monitor;
  externalPages: ExternalPages;
  files: DeviceFiles;
  /** A phone's system moves the focus by itself. */
  keyboardFocus?: KeyboardFocus;
  /** Shows a PDF inside a screen. Without it, documents open through `externalPages`. */
  EmbeddedDocument?: ComponentType<{ url: string; title: string }>;
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  generateId(): string;
  restartApp(): void;
  /** Opens the system's page of the app's permissions. A browser has none. */
  openAppSettings?: () => Promise<void>;
  /** Must resolve before expo-camera decodes a QR code. */
  prepareQrDecoder(): Promise<void>;
  playSelectionFeedback(): void;
  applyAppearance(appearance: SystemAppearance): void;
  /** Runs `action` while no other action, in this tab or another, holds `lockName`. */
  runExclusively<Result>(lockName: string, action: () => Promise<Result>): Promise<Result>;
  subscribeToNetwork(listener: (isConnected: boolean) => void): () => void;
}
