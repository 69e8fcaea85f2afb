import type { ComponentType } from 'react';

import type { ColorScheme } from '@/lib/colors';
import type { Coordinates } from '@/lib/distance';

/** `denied` means that only the system settings can grant the permission. */
export type PermissionState = 'granted' | 'denied' | 'undetermined';

export type Unsubscribe = () => void;

export type GoogleSignInResult = { type: 'success'; idToken: string } | { type: 'cancelled' } | { type: 'refused' };

export interface GoogleSignIn {
  /** Rejects when Google cannot be reached. */
  signIn(): Promise<GoogleSignInResult>;
}

/** `revokedTokens` holds the tokens of offline sign-outs until the server has revoked them. */
export type TokenKey = 'sessionToken' | 'revokedTokens';

export interface TokenStorage {
  getItem(key: TokenKey): Promise<string | null>;
  setItem(key: TokenKey, value: string): Promise<void>;
  removeItem(key: TokenKey): Promise<void>;
}

export interface PushAlert {
  title: string;
  body: string;
  restAreaId: string;
  /** True when the user tapped a system notification; false when the alert arrived in the foreground. */
  isOpened: boolean;
}

export interface PushGateway {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Registers the device with the platform's push service and returns its token. */
  register(): Promise<string>;
  /** Also delivers the notification whose tap launched the app. */
  onReceive(handler: (alert: PushAlert) => void): Unsubscribe;
}

export interface SubscriptionOffer {
  /** The monthly price as the store formats it, such as "¥300". */
  formattedPrice: string;
}

export type PurchaseResult =
  { type: 'purchased'; receipt: string } | { type: 'cancelled' } | { type: 'failed' } | { type: 'unavailable' };

export type RestoreResult =
  { type: 'restored'; receipt: string } | { type: 'notFound' } | { type: 'failed' } | { type: 'unavailable' };

export interface Billing {
  /** Resolves to null when no subscription can be sold on this device. */
  getOffer(): Promise<SubscriptionOffer | null>;
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
}

export type RewardAdResult = { type: 'rewarded'; rewardToken: string } | { type: 'cancelled' } | { type: 'failed' };

export interface RewardAds {
  /** False when the build has no ad vendor. */
  isAvailable: boolean;
  /** Resolves to false when no ad could be loaded. The reward token is bound to `userId`. */
  load(userId: string): Promise<boolean>;
  show(): Promise<RewardAdResult>;
}

export interface BannerAds {
  /** Renders nothing, and so takes no space, while it has no ad. */
  Banner: ComponentType;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
}

export interface TimePickerProps {
  title: string;
  /** A wall-clock time as "HH:mm". */
  initialTime: string;
  confirmLabel: string;
  cancelLabel: string;
  colorScheme: ColorScheme;
  onConfirm: (time: string) => void;
  onCancel: () => void;
}

export interface SystemSettings {
  open(): Promise<void>;
}

export type LocationResult =
  { type: 'located'; coordinates: Coordinates } | { type: 'denied' } | { type: 'unavailable' };

export interface LocationProvider {
  /** Shows the permission prompt only when `canPrompt` is true. */
  getLocation(options: { canPrompt: boolean }): Promise<LocationResult>;
}

export type PhotoSource = 'camera' | 'library';

/** A JPEG within the upload limits. Its file outlives an app restart, until `deletePhoto`. */
export interface LocalPhoto {
  uri: string;
}

/** Only the camera needs a permission, so only it can be `denied`. */
export type PickPhotoResult = { type: 'picked'; photo: LocalPhoto } | { type: 'cancelled' } | { type: 'denied' };

export interface PhotoPicker {
  /** Rejects when the picked file cannot be decoded. */
  pickPhoto(source: PhotoSource): Promise<PickPhotoResult>;
  /** Where the photo is now, which can differ from the `uri` that a draft stored. */
  getPreviewUri(photo: LocalPhoto): string;
  /** Builds the multipart body of `POST /media`, with the photo in the field `file`. */
  createUploadBody(photo: LocalPhoto): Promise<FormData>;
  deletePhoto(photo: LocalPhoto): Promise<void>;
}

export interface AppConfig {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  contactEmail: string;
}

/** Everything that differs between the production entry point and the dev entry point. */
export interface AppServices {
  config: AppConfig;
  googleSignIn: GoogleSignIn;
  tokenStorage: TokenStorage;
  pushGateway: PushGateway;
  billing: Billing;
  rewardAds: RewardAds;
  bannerAds: BannerAds;
  crashReporter: CrashReporter;
  /** A modal picker that is open while it is mounted. */
  TimePicker: ComponentType<TimePickerProps>;
  systemSettings: SystemSettings;
  location: LocationProvider;
  photos: PhotoPicker;
}
