import sprout from '@/assets/images/avatar-1-sprout.png';
import nightcap from '@/assets/images/avatar-2-nightcap.png';
import glasses from '@/assets/images/avatar-3-glasses.png';
import headband from '@/assets/images/avatar-4-headband.png';
import flower from '@/assets/images/avatar-5-flower.png';
import headphones from '@/assets/images/avatar-6-headphones.png';
import chef from '@/assets/images/avatar-7-chef.png';
import beanie from '@/assets/images/avatar-8-beanie.png';

import { TINTS } from './colors';

interface Avatar {
  id: number;
  name: string;
  image: number;
  tint: string;
}

export const AVATARS: readonly Avatar[] = [
  { id: 1, name: 'Sprout', image: sprout, tint: TINTS.green },
  { id: 2, name: 'Nightcap', image: nightcap, tint: TINTS.lilac },
  { id: 3, name: 'Glasses', image: glasses, tint: TINTS.blue },
  { id: 4, name: 'Headband', image: headband, tint: TINTS.peach },
  { id: 5, name: 'Flower', image: flower, tint: TINTS.pink },
  { id: 6, name: 'Headphones', image: headphones, tint: TINTS.mint },
  { id: 7, name: 'Chef', image: chef, tint: TINTS.yellow },
  { id: 8, name: 'Beanie', image: beanie, tint: TINTS.stone },
];

export function getAvatar(avatarId: number): Avatar {
  return AVATARS[avatarId - 1];
}
