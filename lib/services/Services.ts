/** Keeps the serialized session in the operating system's credential storage. */
export interface SessionStorage {
  read(): Promise<string | null>;
  write(serializedSession: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Plan {
  id: string;
  period: 'month' | 'year';
  /** In major units of `currency`. */
  price: number;
  /** ISO 4217 code. */
  currency: string;
}

export type PurchaseResult =
  { status: 'purchased'; receipt: string } | { status: 'cancelled' | 'refused' };

/** The app store. Every method rejects while the store is unreachable. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  /** Asks the store for earlier purchases. Resolves to the active receipt, or null. */
  restore(): Promise<string | null>;
  /** Resolves to the active receipt that the device already holds, or null. */
  getEntitlement(): Promise<string | null>;
}

export interface Push {
  /** Resolves to true if notifications are allowed. */
  requestPermission(): Promise<boolean>;
  getToken(): Promise<string | null>;
  /** Replaces all reminders with three, at local `time` (HH:mm) from `firstDate` (yyyy-MM-dd). */
  scheduleDaily(time: string, firstDate: string): Promise<void>;
  cancelReminders(): Promise<void>;
  /** Returns a function that removes `listener`. */
  addTapListener(listener: () => void): () => void;
}

export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

export type PhotoPickResult =
  { status: 'picked'; photo: PickedPhoto } | { status: 'cancelled' | 'denied' };

export interface PhotoPicker {
  isCameraDenied(): Promise<boolean>;
  takePhoto(): Promise<PhotoPickResult>;
  chooseFromGallery(): Promise<PhotoPickResult>;
  /** Resolves to the photo that was taken while Android had killed the app, or null. */
  getPendingPhoto(): Promise<PickedPhoto | null>;
  /** Resizes and compresses `photo`, and returns it as a multipart JPEG part. */
  createUploadPart(photo: PickedPhoto): Promise<Blob>;
}

export interface AudioPlayer {
  /** Resolves when playback ends or is stopped. Rejects if the source cannot be loaded. */
  play(source: { uri: string; headers: Record<string, string> }, rate: number): Promise<void>;
  stop(): void;
}

export interface DeviceSpeech {
  /** Resolves when the utterance ends or is stopped, or at once if no Spanish voice exists. */
  speak(
    text: string,
    options: { locale: string; voiceIndex: number; rate: number },
  ): Promise<'finished' | 'no_spanish_voice'>;
  stop(): void;
}

export interface RecognitionListener {
  /** Receives the whole transcript so far. */
  onTranscript(transcript: string): void;
  onEnd(outcome: 'finished' | 'no_speech' | 'failed'): void;
}

export interface SpeechRecognition {
  /** `unavailable` covers a denied permission and a device with no recognizer. */
  getStatus(): Promise<'granted' | 'undetermined' | 'unavailable'>;
  requestPermission(): Promise<boolean>;
  start(locale: string, listener: RecognitionListener): void;
  stop(): void;
}

/** Everything that differs between the release entry point and the dev entry point. */
export interface Services {
  apiUrl: string;
  sessionStorage: SessionStorage;
  billing: Billing;
  push: Push;
  photoPicker: PhotoPicker;
  audioPlayer: AudioPlayer;
  deviceSpeech: DeviceSpeech;
  speechRecognition: SpeechRecognition;
  openSystemSettings(): Promise<void>;
}
