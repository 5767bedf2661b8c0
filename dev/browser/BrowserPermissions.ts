import type { PermissionKind } from '@/services/Permissions';

import { FakePermissions } from '../FakePermissions';

/** A browser has no system settings, so opening them applies `promptAnswer`. */
export class BrowserPermissions extends FakePermissions {
  override openSettings(kind: PermissionKind): Promise<void> {
    this.statuses[kind] = this.promptAnswer;
    return super.openSettings(kind);
  }
}
