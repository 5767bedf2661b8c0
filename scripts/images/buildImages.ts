import { buildIllustrations } from './buildIllustrations';

void buildIllustrations();
