import { MOOD_COLOURS, type MoodPack, type MoodScore } from './mood';

/** Mood ids are stored with entries, so a key never changes after release. */
type MoodDefinition = readonly [key: string, label: string, score: MoodScore];

function definePack(
  pack: Omit<MoodPack, 'moods'>,
  definitions: readonly MoodDefinition[],
): MoodPack {
  const moods = definitions.map(([key, label, score]) => {
    const id = `${pack.id}.${key}`;
    return { id, label, icon: id, score, colour: MOOD_COLOURS[score] };
  });
  return { ...pack, moods };
}

export const DEFAULT_MOOD_PACK = definePack({ id: 'everyday', name: 'Everyday', isPro: false }, [
  ['awful', 'Awful', 1],
  ['low', 'Low', 2],
  ['okay', 'Okay', 3],
  ['good', 'Good', 4],
  ['happy', 'Happy', 5],
]);

export const MOOD_PACKS: readonly MoodPack[] = [DEFAULT_MOOD_PACK];
