import type { RefObject } from 'react';
import type { View } from 'react-native';

export type ViewRef = RefObject<View | null>;

/** Write-only access to the system photo library. */
export interface Album {
  /** Shows the system prompt if the user has not answered it. Resolves to whether saving is allowed. */
  requestAccess(): Promise<boolean>;
  openSettings(): Promise<void>;
  saveFile(uri: string): Promise<void>;
  /** Saves a mounted view as a JPEG with one image pixel per screen pixel. */
  saveView(viewRef: ViewRef): Promise<void>;
}
