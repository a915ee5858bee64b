import type { Language } from '../analysis/language';
import { parseWordSet } from '../analysis/word-list';
import type { Mention } from './corpus';
import { getPreviousWord } from './mentions';

/** `contracted` is a preposition fused with an article; `other` is indefinite or third person. */
type DeterminerKind = 'definite' | 'firstPerson' | 'contracted' | 'other';

function indexDeterminers(formsByKind: Partial<Record<DeterminerKind, string>>) {
  return new Map(
    Object.entries(formsByKind).flatMap(([kind, forms]) =>
      [...parseWordSet(forms)].map((form) => [form, kind as DeterminerKind] as const),
    ),
  );
}

const DETERMINERS: Partial<Record<Language, ReadonlyMap<string, DeterminerKind>>> = {
  en: indexDeterminers({
    definite: 'the',
    firstPerson: 'my our',
    other: `a an his her their your whose 's some any every another other`,
  }),
  es: indexDeterminers({
    definite: 'el la los las',
    firstPerson: 'mi mis nuestro nuestra',
    contracted: 'del al',
    other: 'un una unos unas su sus tu este esta otro otra',
  }),
  de: indexDeterminers({
    definite: 'der die das den dem des',
    firstPerson: 'mein meine meinen meinem meiner unser unsere unserem unseren unserer',
    contracted: 'im am zum zur beim vom ins',
    other: 'ein eine einen einem einer kein keine sein seine seiner ihre ihrer',
  }),
  fr: indexDeterminers({
    definite: 'le la l les',
    firstPerson: 'mon ma mes notre nos',
    contracted: 'du au aux',
    other: 'un une des son sa ses ta ce cet cette leur',
  }),
  pt: indexDeterminers({
    definite: 'o a os as',
    firstPerson: 'meu minha meus minhas nosso nossa',
    contracted: 'do da dos das no na nos nas ao pelo pela',
    other: 'um uma seu sua este esta outro outra',
  }),
  it: indexDeterminers({
    definite: 'il lo la l i gli le',
    firstPerson: 'mio mia miei mie nostro nostra',
    contracted: 'del della dell dello dei delle nel nella nell sul sulla al alla all dal dalla',
    other: 'un uno una suo sua tua questo questa altro altra',
  }),
};

/** Returns the kind of the determiner `distance` words before `mention`, if there is one. */
export function getDeterminerKind(mention: Mention, distance = 1): DeterminerKind | undefined {
  const word = getPreviousWord(mention, distance);
  return word && DETERMINERS[mention.entry.language]?.get(word.form);
}

export function followsDeterminer(mention: Mention): boolean {
  return getDeterminerKind(mention) !== undefined;
}
