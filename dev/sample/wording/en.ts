import { namesIn, type SampleWording } from './types';

export default {
  currency: 'USD',
  relationships: {
    family: 'Family',
    relatives: 'Relatives',
    friends: 'Friends',
    colleagues: 'Coworkers',
    neighbours: 'Neighbors',
  },
  organizations: { company: 'Harbor Design', university: 'Lakeside College' },
  shops: {
    department: 'Market Hall',
    florist: 'Fern & Petal',
    bakery: 'Corner Bakehouse',
    bookshop: 'Paper Moon Books',
  },
  cast: {
    mother: ['Mom'],
    father: ['Dad'],
    sister: ['Hannah Reed'],
    grandmother: ['Grandma Rose'],
    nephew: ['Oliver Reed'],
    uncle: ['Uncle Frank'],
    bestFriend: ['Zoë Martin'],
    classmate: ['Sam Lee'],
    traveller: ['José Álvarez'],
    teacher: ['Prof. Okafor'],
    manager: ['Diane Foster'],
    colleague: ['Priya Shah'],
    classmatesNamesake: ['Sam Lee'],
    neighbour: ['Mrs. O’Brien'],
  },
  things: {
    book: ['Mountain photo book', 'Hiking guide', 'Signed novel'],
    bouquet: ['Rose bouquet', 'Fresh flowers'],
    cake: ['Strawberry cake', 'Birthday cake'],
    cups: ['Pair of teacups', 'Coffee cups'],
    fruit: ['Fruit basket', 'Melon and grapes'],
    scarf: ['Wool scarf', 'Hand-knit scarf'],
    tea: ['Tea set', 'Blue teapot'],
    toy: ['Teddy bear', 'Plush bear'],
    wine: ['Red wine', 'Bottle of Bordeaux'],
  },
  prices: ['24.99', '28', '32.5', '38', '45', '54', '68'],
  cash: {
    wedding: ['Wedding gift', '100', '150', '200'],
    baby: ['Baby shower', '50', '75'],
    newYear: ['New Year pocket money', '20', '25'],
    condolence: ['Memorial donation', '50', '100'],
  },
  notes: {
    given: [
      'A big hit. Worth remembering for next year.',
      'Gift wrapped, with a handwritten card.',
      'Handed over at dinner.',
    ],
    received: [
      'Came with a lovely note.',
      'A complete surprise!',
      'Brought over in person on the weekend.',
    ],
    person: [
      'Loves tea and anything blue. Allergic to nuts.',
      'Keen hiker. Prefers red wine to white.',
    ],
  },
  familyNames:
    namesIn(`Smith Johnson Brown García Miller Davis Wilson Müller Taylor Moore O’Neill Clark
    Lewis Walker Young Nguyen Patel Dubois Rossi Novák`),
  givenNames:
    namesIn(`Emma Liam Olivia Noah Ava James Sofía Lucas Mia Henry Chloé Jack Grace Owen Zoë
    Daniel Ruth André Nora Theo`),
  fullName: (family, given) => `${given} ${family}`,
} satisfies SampleWording;
