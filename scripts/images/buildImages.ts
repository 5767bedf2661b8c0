import { buildIcons } from './buildIcons';
import { buildIllustrations } from './buildIllustrations';

void buildIllustrations().then(buildIcons);
