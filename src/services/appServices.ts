import type { AudioFiles, AudioPlayer } from './audioPlayer';
import type { Unsubscribe } from './emitter';

/** Instants are milliseconds since the Unix epoch, here and throughout the app. */
export interface SystemClock {
  getNow(): number;
  /** Emits the current instant on each wall-clock second. */
  subscribe(listener: (now: number) => void): Unsubscribe;
}

export interface KeyValueStorage {
  /** Resolves with null for a missing key, and rejects when the read fails. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Silent local notifications. Scheduling an existing `id` replaces it. */
export interface Notifier {
  schedule(id: string, at: number, title: string, body: string): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
}

export interface NotificationPermission {
  isGranted(): Promise<boolean>;
  /** Shows the system's prompt where it still can. Resolves with whether it is granted. */
  request(): Promise<boolean>;
}

/** BLOCKED is a denial that only the system's settings can lift. */
export type LocationFailure =
  'DENIED' | 'BLOCKED' | 'UNAVAILABLE' | 'TIMED_OUT';

export type LocationResult =
  | { status: 'FOUND'; latitude: number; longitude: number }
  | { status: LocationFailure };

export interface DeviceLocation {
  /** Asks for the permission if needed. Never rejects. */
  requestPosition(): Promise<LocationResult>;
}

export interface Connectivity {
  /** True until the platform reports otherwise. */
  isConnected(): boolean;
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Lifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Display {
  setKeepAwake(isEnabled: boolean): void;
  /** Lowers the brightness to `level` (0 to 1), or to the user's own if that is lower. */
  dimBrightness(level: number): Promise<void>;
  maximizeBrightness(): Promise<void>;
  /** Returns to the user's own brightness, also after a crash while dimmed. */
  restoreBrightness(): Promise<void>;
}

export interface DevicePreferences {
  /** The device's current IANA zone, which the bundled rules may not know. */
  getTimezone(): string;
  /** Minutes east of UTC by the device's own zone rules. Reliable only at a cold start. */
  getUtcOffsetMinutes(): number;
  /** ISO 639-1 codes, most preferred first. */
  getLanguageCodes(): string[];
  uses24HourClock(): boolean;
  /** The system's text size; 1 is the default. */
  getFontScale(): number;
  /** Opens this app's page in the system's settings. */
  openSystemSettings(): Promise<void>;
}

export interface HttpResponse {
  status: number;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
}

/** The part of `fetch` that the mosque client uses. */
export type HttpFetch = (
  url: string,
  options: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<HttpResponse>;

export interface BuildInfo {
  version: string;
  /** A system date before this instant cannot be right. */
  builtAt: number;
  /** Without a trailing slash. */
  mosqueApiUrl: string;
}

/** Everything that the app needs from its device. Each entry point passes its own. */
export interface AppServices {
  build: BuildInfo;
  clock: SystemClock;
  storage: KeyValueStorage;
  audioPlayer: AudioPlayer;
  audioFiles: AudioFiles;
  notifier: Notifier;
  notificationPermission: NotificationPermission;
  location: DeviceLocation;
  connectivity: Connectivity;
  lifecycle: Lifecycle;
  display: Display;
  preferences: DevicePreferences;
  fetch: HttpFetch;
}
