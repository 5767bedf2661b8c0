import { writeFileSync } from 'node:fs';

import { encodeRingtone, getRingtonePath } from './ringtoneFile';
import { SCORES } from './scores';

for (const ringtoneId of Object.keys(SCORES).map(Number)) {
  writeFileSync(getRingtonePath(ringtoneId), encodeRingtone(ringtoneId));
}
