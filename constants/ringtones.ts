import bambooChimes from '@/assets/sounds/ringtone_1.wav';
import morningFlute from '@/assets/sounds/ringtone_2.wav';
import sunriseBells from '@/assets/sounds/ringtone_3.wav';
import pandaParade from '@/assets/sounds/ringtone_4.wav';

interface Ringtone {
  id: number;
  name: string;
  sound: number;
}

export const RINGTONES: readonly Ringtone[] = [
  { id: 1, name: 'Bamboo Chimes', sound: bambooChimes },
  { id: 2, name: 'Morning Flute', sound: morningFlute },
  { id: 3, name: 'Sunrise Bells', sound: sunriseBells },
  { id: 4, name: 'Panda Parade', sound: pandaParade },
];

export function getRingtone(ringtoneId: number): Ringtone {
  return RINGTONES[ringtoneId - 1];
}
