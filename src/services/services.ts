import { createContext, use, type ComponentType } from 'react';
import type { SignInRequest } from './api/generatedApi';
import type { PinMapProps } from './device/map/pinMap';
import type { MediaService } from './device/media/mediaService';

export type Credential = Omit<SignInRequest, 'referralCode'>;

export interface SignInButtonsProps {
  disabled: boolean;
  onCredential: (credential: Credential) => void;
  /** Not called when the user cancels. */
  onError: () => void;
}

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<string>;
  /** The link of the notification whose tap launched the app. */
  getInitialUrl(): string | undefined;
  subscribeToTaps(listener: (url: string) => void): () => void;
}

export interface DatePickerProps {
  /** Values are `YYYY-MM-DD` for a date and `HH:mm` for a time. */
  mode: 'date' | 'time';
  label: string;
  value: string;
  minimumDate?: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

/** What needs a real device or account. An entry point passes it to `App`. */
export interface Services {
  apiBaseUrl: string;
  /** Links with `pamposh://` and `apiBaseUrl` open the app without an entry here. */
  extraLinkPrefixes?: string[];
  SignInButtons: ComponentType<SignInButtonsProps>;
  push: PushService;
  /** Resolves when the payer is back, whatever the result. */
  openCheckout: (url: string) => Promise<void>;
  /** Only iOS reports `dismissed`. Android reports `shared` as soon as its sheet opens. */
  shareText: (message: string) => Promise<'shared' | 'dismissed'>;
  shareFile: (file: RemoteFile) => Promise<void>;
  /** Deletes the copies that `shareFile` left on the phone. */
  deleteSharedFiles: () => void;
  DatePicker: ComponentType<DatePickerProps>;
  /** Absent when the build cannot show a map. */
  PinMap?: ComponentType<PinMapProps>;
  media: MediaService;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices: no ServicesContext provider');
  return services;
}
