import type { Album, ViewRef } from '@/services/Album';

type SavedImage = { kind: 'file'; uri: string } | { kind: 'view'; viewRef: ViewRef };

export class FakeAlbum implements Album {
  isAccessDenied = false;
  isFull = false;
  hasOpenedSettings = false;
  readonly savedImages: SavedImage[] = [];

  requestAccess(): Promise<boolean> {
    return Promise.resolve(!this.isAccessDenied);
  }

  openSettings(): Promise<void> {
    this.hasOpenedSettings = true;
    return Promise.resolve();
  }

  saveFile(uri: string): Promise<void> {
    return this.addImage({ kind: 'file', uri });
  }

  saveView(viewRef: ViewRef): Promise<void> {
    return this.addImage({ kind: 'view', viewRef });
  }

  private addImage(image: SavedImage): Promise<void> {
    if (this.isFull) return Promise.reject(new Error(`Cannot save the ${image.kind}: storage is full`));
    this.savedImages.push(image);
    return Promise.resolve();
  }
}
