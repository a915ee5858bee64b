import { parseWordSet } from '../../analysis/word-list';

// Every list holds word forms of all supported languages, in lower case without diacritics.

/** Words whose object is usually a person. */
export const WORDS_BEFORE_PERSON = parseWordSet(`
  with w told tell telling asked ask called rang phoned texted messaged emailed met saw visited
  hugged kissed invited thanked miss love promised helped owe poor
  con llame mit avec com
`);

/** Words whose subject is usually a person or an animal. */
export const WORDS_AFTER_PERSON = parseWordSet(`
  said says told tells asked asks called calls rang rings phoned texted texts messaged emailed wrote
  replied came comes brought gave sent thinks thought wants wanted knows knew laughed cried smiled
  loves loved hates likes reckons keeps kept showed offered suggested visited invited helped drove
  woke wakes slept sleeps ate eats chewed chews barked barks sat sits
  tried refused decided insisted agreed stayed
  dice dijo quiere cree llamo vino sagt sagte meint meinte kam dit veut pense disse diz quer acha
  ligou vuole pensa
`);

export const PLACE_PREPOSITIONS = parseWordSet('in at into near around en nach em');

/** Forms of address, which are part of a name and never a name themselves. */
export const HONORIFICS = parseWordSet(`
  mr mrs ms miss dr doctor prof professor sir lord lady captain coach pastor rabbi saint st aunt auntie
  aunty uncle don dona sr sra dra tia tio herr frau tante onkel monsieur madame mme oncle zia zio
  signor signora
`);

/** Words that are capitalized by convention and name no subject of a journal. */
export const CONVENTIONAL_NAMES = parseWordSet(`
  monday tuesday wednesday thursday friday saturday sunday mon tue tues wed weds thu thur thurs fri sat
  sun january february march april may june july august september october november december jan feb
  mar apr jun jul aug sep sept oct nov dec today tomorrow yesterday tonight easter christmas halloween
  god christ jesus english british american french italian spanish german chinese indian thai mexican
  japanese greek irish scottish
  aldi amazon android asda costco cvs doordash ebay excel facebook facetime google greggs ikea instagram
  internet ipad iphone kroger lidl lyft mcdonald mcdonalds morrisons netflix nhs powerpoint reddit
  safeway sainsbury sainsburys skype slack spotify starbucks target teams tesco tiktok twitter uber
  waitrose walgreens walmart whatsapp wifi youtube zoom mercadona carrefour edeka rewe
  dios navidad gott weihnachten ostern dieu noel deus natal dio natale
`);

/** Relations that a writer usually has with one person or animal. */
export const ROLES = parseWordSet(`
  brother sister husband wife partner boyfriend girlfriend fiance fiancee ex son daughter baby niece
  nephew grandson granddaughter boss manager roommate flatmate housemate cat kitten dog puppy pup
  rabbit horse
  hermano hermana marido esposo esposa mujer novio novia hijo hija jefe jefa gato gata perro perra
  bruder schwester mann frau sohn tochter chef chefin katze kater hund
  frere soeur sœur mari femme copain copine fils fille chat chatte chien chienne
  irmao irma namorado namorada filho filha chefe cachorro cachorra cao
  fratello sorella marito moglie ragazzo ragazza figlio figlia capo gatto gatta cane
`);

/** The words for each parent and grandparent in the languages that have no taxonomy. */
export const RELATIVE_GROUPS = [
  'mama madre mami mutter mutti maman mere mae mamae mamma',
  'papa padre papi vater vati pere pai papai babbo',
  'abuela abuelita yaya oma omi mamie avo vovo nonna',
  'abuelo abuelito yayo opa papy nonno',
].map(parseWordSet);
