import { toJpeg } from 'html-to-image';

import type { ViewRef } from '@/services/Album';

import { FakeAlbum } from '../FakeAlbum';

/** Downloads each saved image. */
export class BrowserAlbum extends FakeAlbum {
  override async saveFile(uri: string): Promise<void> {
    await super.saveFile(uri);
    Object.assign(document.createElement('a'), { href: uri, download: 'pandawn' }).click();
  }

  /** view-shot's browser renderer ignores `object-fit`, so it would stretch the photos. */
  override async saveView(viewRef: ViewRef): Promise<void> {
    await this.saveFile(
      await toJpeg(viewRef.current as unknown as HTMLElement, { includeQueryParams: true }),
    );
  }
}
