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

/** The first mood of each score stands for that score, so it is the more general of the two. */
export const MOOD_PACKS: readonly MoodPack[] = [
  DEFAULT_MOOD_PACK,
  definePack({ id: 'feelings', name: 'Feelings', isPro: true }, [
    ['tearful', 'Tearful', 1],
    ['angry', 'Angry', 1],
    ['sad', 'Sad', 2],
    ['anxious', 'Anxious', 2],
    ['steady', 'Steady', 3],
    ['tired', 'Tired', 3],
    ['content', 'Content', 4],
    ['grateful', 'Grateful', 4],
    ['joyful', 'Joyful', 5],
    ['loved', 'Loved', 5],
  ]),
  definePack({ id: 'weather', name: 'Weather', isPro: true }, [
    ['stormy', 'Stormy', 1],
    ['frozen', 'Frozen', 1],
    ['rainy', 'Rainy', 2],
    ['foggy', 'Foggy', 2],
    ['cloudy', 'Cloudy', 3],
    ['breezy', 'Breezy', 3],
    ['clearing', 'Clearing', 4],
    ['moonlit', 'Moonlit', 4],
    ['sunny', 'Sunny', 5],
    ['rainbow', 'Rainbow', 5],
  ]),
  definePack({ id: 'garden', name: 'Garden', isPro: true }, [
    ['wilted', 'Wilted', 1],
    ['prickly', 'Prickly', 1],
    ['fading', 'Fading', 2],
    ['sluggish', 'Sluggish', 2],
    ['resting', 'Resting', 3],
    ['quiet', 'Quiet', 3],
    ['growing', 'Growing', 4],
    ['rooted', 'Rooted', 4],
    ['thriving', 'Thriving', 5],
    ['fruitful', 'Fruitful', 5],
  ]),
];
