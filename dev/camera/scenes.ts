export type Person = 'owner' | 'stranger';

interface Scene {
  label: string;
  person: Person | null;
  vSignCount: number;
}

/** What the simulated camera can show. */
export const SCENES = {
  nobody: { label: 'Nobody', person: null, vSignCount: 0 },
  stranger: { label: 'Stranger', person: 'stranger', vSignCount: 1 },
  owner: { label: 'Owner', person: 'owner', vSignCount: 0 },
  oneVSign: { label: 'One V', person: 'owner', vSignCount: 1 },
  twoVSigns: { label: 'Two Vs', person: 'owner', vSignCount: 2 },
} satisfies Record<string, Scene>;

export type SceneId = keyof typeof SCENES;

export const SCENE_IDS = Object.keys(SCENES) as SceneId[];
