import { stemWord } from '../../analysis/stop-word-tagger';
import { parseWordSet } from '../../analysis/word-list';

/**
 * Nouns that recur in any journal without being its subject. The lexicon's frequencies come from
 * news and encyclopedia text, in which many of them are rare.
 */
const EVERYDAY_ENGLISH_WORDS = parseWordSet(`
  thing stuff something nothing anything everything someone somebody everyone everybody anyone nobody
  bit lot sort kind way rest half couple pair bunch pile load piece part side end edge corner middle
  top bottom front back spot place reason idea point fact plan list note entry journal diary log update
  summary highlight reflection thought feeling mood energy vibe routine schedule reminder task chore
  errand admin todo filler placeholder sample text test item detail moment memory mind progress mistake
  mess fuss joke chat conversation talk call message email inbox voicemail question answer excuse
  apology advice news surprise treat luck fun break pause silence noise sound smell taste gratitude
  breakfast brunch lunch dinner supper tea coffee snack meal dessert pudding leftover takeaway takeout
  grocery toast bread butter jam cheese egg milk cereal porridge oat oatmeal yogurt yoghurt sandwich soup
  salad pasta noodle rice pizza curry stew chili burger taco burrito sushi chip fry chicken bacon sausage
  fish bean lentil potato tomato onion carrot veg veggie vegetable fruit apple banana orange lemon cake
  biscuit cookie chocolate pie pancake muffin bagel scone crisp omelette omelet sauce sugar salt juice
  water wine beer pint drink latte cuppa roast ramen
  kitchen bedroom bathroom room hall hallway corridor stair stairs door doorway doorstep window
  windowsill wall floor ceiling porch balcony yard backyard driveway fence gate sofa couch chair
  armchair stool bench table desk bed pillow blanket duvet sheet towel curtain carpet rug shelf drawer
  cupboard closet wardrobe counter sink tap shower bath toilet mirror lamp light candle radiator heating
  fridge freezer oven stove microwave kettle dishwasher dryer laundry washing ironing cleaning tidying
  vacuuming hoovering dish plate bowl mug cup glass bottle jar tin pan pot spoon fork knife tray bin
  trash rubbish recycling bag box basket bucket parcel package packet envelope card paper page pen
  pencil notebook receipt key wallet purse phone laptop computer screen app charger alarm clock radio
  telly tv podcast episode video photo picture umbrella
  clothes coat jacket jumper sweater hoodie shirt trousers pants jeans sock shoe boot hat scarf glove
  pocket sleeve pajama pajamas pyjamas haircut
  bus tram train taxi cab car traffic parking queue ticket seat street road lane pavement sidewalk path
  park shop store supermarket cafe pub bar bakery pharmacy library office town neighborhood lobby
  weather rain drizzle sun sunshine sunlight sunset sunrise sky cloud wind breeze fog mist frost snow
  ice storm thunder puddle mud air heat cold dark moon star tree leaf grass flower hill
  nap bedtime sleep walk stroll stretch stretching scrolling shopping hug kiss smile laugh tear sigh
  breath headache cough man woman guy girl boy lady bloke kid folk person people stranger idiot mate
  friend colleague coworker neighbor customer driver meeting spreadsheet paperwork deadline
  tired exhausted awake quiet busy min mins hr hrs sec wk yr ppl lb lbs kg km mg ml oz quid buck shit crap hell
`);

export function isEverydayWord(lemma: string): boolean {
  return EVERYDAY_ENGLISH_WORDS.has(lemma);
}

/** The stems of such nouns in Spanish, German, French, Portuguese and Italian. */
export const EVERYDAY_STEMS: ReadonlySet<string> = new Set(
  [
    ...parseWordSet(`
  dia dias semana mes meses ano anos hora minuto rato vez veces manana tarde noche mediodia madrugada finde fin
  lunes martes miercoles jueves viernes sabado domingo enero febrero marzo abril mayo junio julio agosto
  septiembre octubre noviembre diciembre verano invierno cosa gente persona vida mundo casa cama sofa
  cocina mesa silla puerta ventana calle coche autobus metro tren movil telefono mensaje foto lista
  comida cena desayuno almuerzo cafe pan agua vino cerveza compra super tienda ropa bolsa lluvia sol frio
  calor mano cara ojo ojos cabeza pie pies ganas idea final principio lado mitad medio media euro siesta sueno
  tele serie pelicula lavadora ducha palabra nombre sitio resto falta miedo suerte razon tema problema senor
  hombre mujer chico chica amigo amiga pregunta voz aire luz cielo ciudad barrio parque paseo vuelta
  camino punto plan caso forma gusto prisa pena cuarto habitacion suelo plato sopa numero pareja

  tag tage tagen woche wochenende monat jahr stunde minute zeit uhr mal morgen vormittag mittag nachmittag abend nacht
  montag dienstag mittwoch donnerstag freitag samstag sonntag januar februar marz april mai juni juli
  august september oktober november dezember sommer winter ding sache leute mensch leben welt haus hause
  bett couch kuche tisch tur fenster straße auto bus bahn zug handy telefon nachricht essen abendessen
  mittagessen fruhstuck kaffee tee brot kuchen suppe nudeln pizza wasser wein bier einkauf supermarkt wasche regen sonne
  schnee wetter hand hande auge kopf fuß lust idee ende anfang seite halfte ruhe pause schlaf film wort angst
  gluck gefuhl thema frage problem weg stuck rest spaziergang bisschen stelle platz ort teil grund art name moment blick
  gesicht stimme gedanke laune satz punkt fall luft himmel licht zimmer boden tasche jacke stadt mann
  frau kind freund freundin geld euro liste plan termin antwort schluss

  jour journee semaine week weekend mois an ans annee heure temps fois matin matinee midi soir soiree nuit
  lundi mardi mercredi jeudi vendredi samedi dimanche janvier fevrier mars avril juin juillet aout
  septembre octobre novembre decembre hiver chose truc gens vie monde maison lit canape cuisine table
  porte fenetre rue voiture train portable telephone message photo repas diner dejeuner the pain eau vin
  soupe pates courses lessive pluie soleil froid main yeux tete pied envie debut cote moitie sieste mot peur
  chance sujet question moment coup air besoin place
  homme femme ami amie voix ciel lumiere ville quartier parc tour route chemin point cas facon raison
  probleme liste nom salle chambre sac verre bout fond suite retour reste plupart

  feira segunda terca quarta quinta sexta janeiro fevereiro marco maio junho julho setembro outubro
  novembro dezembro manha noite fim vezes coisa pessoa cozinha porta janela rua carro onibus autocarro celular
  telemovel mensagem jantar almoco cha pao vinho mercado roupa chuva mao maos olho cabeca vontade ideia sono
  filme palavra medo sorte banho
  homem mulher pergunta voz ceu cidade bairro passeio volta caminho ponto plano jeito quarto chao

  giorno giornata settimana mese anno ora ore mattina mattinata stamattina pomeriggio sera serata stasera notte lunedi
  martedi mercoledi giovedi venerdi sabato domenica gennaio febbraio aprile maggio giugno luglio settembre
  ottobre dicembre letto divano cucina tavolo finestra strada macchina treno messaggio pranzo
  colazione caffe pane pasta acqua birra spesa pioggia sole freddo caldo occhi testa piedi voglia
  inizio meta sonno parola paura doccia
  uomo donna amico amica domanda voce aria luce citta quartiere parco passeggiata giro stanza borsa
`),
  ].map(stemWord),
);

/** Nouns for one occasion of a pursuit, as in "pottery class" and "clase de cerámica". */
export const OCCASION_NOUNS = parseWordSet(`
  class classes lesson lessons practice session sessions club course workshop group night evening
  meetup studio teacher tutor instructor coach project training rehearsal tournament kit supplies gear
  clase clases curso taller ensayo cours atelier seance lecon aula aulas oficina treino lezione lezioni corso
`);

/** Lemmas of the verbs that take a pursuit as their object. */
export const PURSUIT_VERBS = parseWordSet('practice practise practised play learn study try go do');
