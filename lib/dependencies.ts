import type { AxiosAdapter } from 'axios';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import type { Schemas } from './api/types';
import type { DateString, TimeString } from './domain/dates';
import type { Language } from './domain/records';
import type { PushGateway } from './reminders/pushGateway';
import type { WidgetSnapshot } from './widget/snapshot';

export type Unsubscribe = () => void;

/** A migrated SQLite database. */
export type LocalDatabase = BaseSQLiteDatabase<'sync', unknown>;

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and again on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** The subset of WebSocket that the app uses. */
export interface Socket {
  addEventListener(type: 'open', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data?: unknown }) => void): void;
  addEventListener(type: 'close', listener: (event: { code?: number }) => void): void;
  send(data: string): void;
  close(): void;
}

export interface ForegroundMonitor {
  /** Calls `listener` whenever the app enters or leaves the foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}

export interface LinkOpener {
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: DateString | TimeString;
  language: Language;
  onChange(value: DateString | TimeString): void;
  onDismiss(): void;
}

export interface DateTimePicker {
  /** An inline picker needs a container and a confirm button; a dialog picker brings its own. */
  presentation: 'inline' | 'dialog';
  Component: React.ComponentType<DateTimePickerProps>;
}

export interface WidgetUpdater {
  /** Replaces the stored snapshot atomically and redraws the home-screen widgets. */
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}

export interface FileType {
  mimeType: string;
  /** The iOS counterpart of `mimeType`. */
  uniformTypeIdentifier: string;
}

export interface FileSharer {
  /** Replaces any temporary file of the same name and returns the file's URI. */
  writeTemporaryFile(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  /** Opens the share sheet and resolves when it closes, also when the user dismisses it. */
  shareFile(uri: string, type: FileType): Promise<void>;
  deleteTemporaryFiles(): Promise<void>;
}

/** What another app shared. Only text can be analysed, so a file's content is never read. */
export type IncomingShare = { type: 'text'; text: string } | { type: 'file' };

export interface IncomingShares {
  /** Returns the latest share until `clearShare` is called. */
  readShare(): IncomingShare | null;
  clearShare(): void;
  /** Calls `listener` at once, and again whenever a share may have reached the running app. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface SocialAuthorizer {
  /** Shows the provider's sign-in page, with PKCE. Resolves to null when the user cancels. */
  authorize(
    request: Schemas['SocialAuthorizationRequest'],
  ): Promise<{ code: string; codeVerifier: string } | null>;
}

/** Everything that an entry point hands to the app root. */
export interface Dependencies {
  apiBaseUrl: string;
  /** Replaces axios's default transport. */
  httpAdapter?: AxiosAdapter;
  createSocket(url: string): Socket;
  database: LocalDatabase;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  clock: Clock;
  createId(): string;
  network: NetworkMonitor;
  foreground: ForegroundMonitor;
  clipboard: Clipboard;
  haptics: Haptics;
  links: LinkOpener;
  dateTimePicker: DateTimePicker;
  widget: WidgetUpdater;
  pushGateway: PushGateway;
  fileSharer: FileSharer;
  socialAuthorizer: SocialAuthorizer;
  incomingShares: IncomingShares;
}
