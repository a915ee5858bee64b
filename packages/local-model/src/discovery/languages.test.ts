import { findSubjects } from '@test/support/discovery-journal';

describe('languages', () => {
  it.each([
    [
      'Cerámica',
      'Nuria',
      [
        'Hoy he vuelto a la clase de cerámica y me ha encantado.',
        'La cerámica me calma más que cualquier otra cosa.',
        'No he podido ir al taller de cerámica por la lluvia.',
        'Sigo pensando en la cerámica cuando no puedo dormir.',
        'He comido con Nuria y no hemos parado de hablar.',
        'Nuria dice que se muda en cuanto pueda.',
        'Le he escrito a Nuria pero todavía no contesta.',
      ],
    ],
    [
      'Garten',
      'Henrike',
      [
        'Den ganzen Tag war ich im Garten und bin sehr müde.',
        'Der Garten sieht nach dem Regen schon viel besser aus.',
        'Die Gartenarbeit hat heute richtig Spaß gemacht.',
        'Am Abend saß ich noch lange allein im Garten.',
        'Ich habe lange mit Henrike über alles gesprochen.',
        'Henrike sagt, dass sie bald nach Bremen zieht.',
        'Heute war ich mit Henrike noch kurz in der Stadt.',
      ],
    ],
    [
      'L’escalade',
      'Maëlle',
      [
        'J’ai repris l’escalade et j’ai mal partout ce soir.',
        'Je pense que l’escalade me fait beaucoup de bien.',
        'Pas le temps pour l’escalade cette semaine, dommage.',
        'Après l’escalade je dors toujours comme une pierre.',
        'J’ai déjeuné avec Maëlle et nous avons beaucoup ri.',
        'Maëlle dit qu’elle va partir avant la fin du mois.',
        'Je suis allé au cinéma avec Maëlle hier soir.',
      ],
    ],
    [
      'A horta',
      'Caio',
      [
        'Passei a manhã toda na horta e não me arrependo.',
        'A horta está muito bonita depois da chuva de ontem.',
        'Hoje não consegui regar a horta porque cheguei tarde.',
        'Acho que a horta é a melhor coisa que já fiz.',
        'Almocei com o Caio e não falámos de outra coisa.',
        'O Caio disse que não vai mudar de cidade este ano.',
        'Hoje o Caio ligou muito cedo e eu não atendi.',
      ],
    ],
    [
      'Il coro',
      'Ludovica',
      [
        'Stasera il coro ha cantato meglio del solito.',
        'Non sono andata al coro perché ero troppo stanca.',
        'Credo che il coro sia la cosa più bella della settimana.',
        'Dopo il coro siamo rimasti fuori fino a tardi.',
        'Ho pranzato con Ludovica e abbiamo parlato di tutto.',
        'Ludovica dice che vuole cambiare città molto presto.',
        'Sono uscita con Ludovica anche se pioveva forte.',
      ],
    ],
  ])('finds the phrase "%s" and the person %s', async (phrase, person, bodies) => {
    expect(await findSubjects(bodies, { fillerBodies: [] })).toEqual({
      [phrase]: [0, 1, 2, 3],
      [person]: [4, 5, 6],
    });
  });

  it.each([
    [
      'Dutch',
      [
        'Vandaag was ik met Anna in de moestuin en het was mooi weer.',
        'Anna had geen tijd voor de moestuin, dus ging ik alleen.',
        'De moestuin is een rommel, zegt Anna.',
        'Na de yoga heb ik met Anna in de moestuin gewerkt.',
        'Yoga was zwaar.',
      ],
    ],
    [
      'Swedish',
      [
        'Idag var jag på yoga med Anna och det var skönt.',
        'Anna hade inte tid för yoga så jag gick själv.',
        'Efter yoga åt jag middag hos Anna i stan.',
        'Jag ringde Anna och vi pratade länge om yoga.',
      ],
    ],
    [
      'Danish',
      [
        'I dag var jeg til yoga med Anna, og det var godt for ryggen.',
        'Anna havde ikke tid, så jeg gik til yoga for mig selv.',
        'Efter yoga spiste jeg hos Anna inde i byen.',
        'Jeg ringede til Anna for at tale om yoga.',
      ],
    ],
    [
      'Russian',
      [
        'Сегодня ходила на yoga с Anna, было очень хорошо.',
        'У Anna не было времени на yoga, пошла одна.',
        'После yoga ужинали у Anna в центре города.',
        'Позвонила Anna, долго говорили про yoga и жизнь.',
      ],
    ],
  ])('suggests nothing in %s', async (_, bodies) => {
    expect(await findSubjects(bodies, { fillerBodies: [] })).toEqual({});
  });
});
