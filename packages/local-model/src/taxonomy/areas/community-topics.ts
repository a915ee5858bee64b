import type { DomainDefinition } from '../taxonomy-schema';

export const COMMUNITY_DOMAINS: DomainDefinition[] = [
  {
    title: 'Faith',
    emoji: '🙏',
    strong: `god, faith, pray, prayer, spiritual, jesus, worship, religion, the lord, praying,
      christ, religious, spirituality, allah, holy spirit`,
    weak: 'blessed, bless, soul, grace, believe, holy, blessing, lord, heaven',
    topics: [
      {
        title: 'Church',
        emoji: '⛪',
        strong: `church, sermon, pastor, vicar, congregation, parish, priest, communion, at mass,
          to mass`,
        weak: 'service, sunday, mass, hymn, pew',
      },
      {
        title: 'Bible study',
        emoji: '📖',
        strong: 'bible, scripture, devotional, psalm, gospel',
        weak: 'verse, study, chapter, small group, pray',
      },
      {
        title: 'Prayer and fasting',
        emoji: '🕌',
        strong: 'ramadan, iftar, suhoor, mosque, quran, eid, masjid, fajr, taraweeh, jummah',
        weak: 'fast, fasting, prayer, imam, dua',
        titleVariants: { 'The mosque': 'mosque, masjid', Ramadan: 'ramadan' },
      },
      {
        title: 'Tradition',
        emoji: '🕯️',
        strong: 'shabbat, synagogue, rabbi, torah, passover, shul, mitzvah',
        weak: 'candle, kosher, seder, hebrew, service',
        titleVariants: { Shabbat: 'shabbat', Synagogue: 'synagogue' },
      },
      {
        title: 'My practice',
        emoji: '🪷',
        strong: 'buddhist, buddhism, dharma, sangha, buddha',
        weak: 'temple, retreat, monk, chant, meditation',
        titleVariants: { Buddhism: 'buddhism' },
      },
      {
        title: 'Tarot',
        emoji: '🔮',
        strong: 'tarot, astrology, horoscope, birth chart, retrograde',
        weak: 'card, moon, spread, crystal, ritual',
        titleVariants: { Astrology: 'astrology, horoscope, birth chart' },
      },
    ],
  },
  {
    title: 'Community',
    emoji: '🤝',
    category: 'routine',
    strong: 'community, charity, fundraiser, nonprofit',
    weak: 'committee, donate, local, council, organise, organize',
    topics: [
      {
        title: 'Volunteering',
        emoji: '🤝',
        strong: `volunteering, food bank, food pantry, soup kitchen, foodbank, volunteer/v,
          volunteer shift`,
        weak: 'shelter, shift, donation, help, charity, volunteer',
        titleVariants: { 'The food bank': 'food bank, foodbank', 'The food pantry': 'food pantry' },
      },
      {
        title: 'The campaign',
        emoji: '📢',
        strong: `protest, petition, canvassing, activism, city council, council meeting,
          planning application`,
        weak: `campaign, vote, council, rally, union, strike, election, leaflet, signature,
          councillor`,
      },
      {
        title: 'Coaching',
        emoji: '📣',
        strong: 'coaching, mentoring, mentee, scouts, youth group',
        weak: 'coach, mentor, practice, team, kids',
        titleVariants: { Mentoring: 'mentoring', Scouts: 'scouts', 'Youth group': 'youth group' },
      },
    ],
  },
];
