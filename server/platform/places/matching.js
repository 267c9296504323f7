import { areasNamed, liesIn } from './areas.js';
import { placeKey, placeWords } from './words.js';

const MAX_NAME_WORDS = 6;
// Small towns share their names with every kind of street, hall and park.
const WELL_KNOWN_POPULATION = 100_000;
// Of the likeliest city's population. Paris has no rival, and Valencia has.
const RIVAL_SHARE = 0.5;
// "Rue de Lyon" is not in Lyon.
const NAMES_A_STREET = new Set(['de', 'del', 'di', 'du', 'of', 'via']);
// In "Torino TO" the letters are a province's, and not Tonga's. Dutch
// postcodes end in two letters as well.
const WRITES_INITIALS = new Set(['IT', 'BR', 'CH', 'IN', 'MX', 'NL']);

/** The runs of words between commas, house numbers and postcodes. */
const phrasesOf = text =>
  text
    .split(/[,;()\n]| [-–] /)
    .flatMap(part =>
      placeWords(part)
        .join(' ')
        .split(/\w*\d\w*/),
    )
    .map(phrase => phrase.match(/\w+/g))
    .filter(Boolean);

/** Each run of words that could be a city's name, with what stands around it. */
function* readings(phrases) {
  for (const [at, words] of phrases.entries()) {
    const later = phrases.slice(at + 1).map(phrase => phrase.join(' '));
    for (let from = 0; from < words.length; from += 1) {
      const last = Math.min(words.length, from + MAX_NAME_WORDS);
      for (let to = from + 1; to <= last; to += 1) {
        yield {
          name: words.slice(from, to).join(' '),
          isFirst: at === 0,
          wordBefore: words[from - 1],
          rest: words.slice(to).join(' '),
          later,
        };
      }
    }
  }
}

/** How well a reading speaks for a city, as ranks to compare in order. */
function weigh(city, { name, isFirst, wordBefore, rest, later }) {
  const areaKeys = [rest, ...later].filter(areasNamed);
  const isInside = key => liesIn(city, areasNamed(key));
  const confirmations = areaKeys.filter(isInside).length;
  const contradicts = key =>
    key.length > 2 || !WRITES_INITIALS.has(city.country);
  if (!confirmations && areaKeys.some(contradicts)) return null;

  const endsPhrase = !rest || areaKeys[0] === rest;
  const isWhole = endsPhrase && !wordBefore;
  const isWellKnown = city.population >= WELL_KNOWN_POPULATION;
  const standsOut =
    endsPhrase &&
    !NAMES_A_STREET.has(wordBefore) &&
    (isWellKnown || confirmations > 0);
  if (!isWhole && !standsOut) return null;
  // In "Nowhere, Jordan" the last word is the country, not a town in Minnesota.
  if (!isFirst && !isWellKnown && !confirmations && areasNamed(name))
    return null;
  return [confirmations, isWellKnown, isWhole];
}

function rankMatches(gazetteer, text) {
  return [...readings(phrasesOf(text))]
    .flatMap(reading =>
      gazetteer
        .named(reading.name)
        .map(city => ({ city, ranks: weigh(city, reading) })),
    )
    .filter(match => match.ranks)
    .sort(
      (a, b) =>
        a.ranks.map((rank, at) => b.ranks[at] - rank).find(Boolean) ??
        b.city.population - a.city.population,
    );
}

/** The cities that a name or a whole address may mean, the likeliest first. */
export const matchCities = (gazetteer, text) =>
  rankMatches(gazetteer, text).map(match => match.city);

/** Whether the text fits a namesake of its likeliest city about as well. */
export function fitsNamesake(gazetteer, text) {
  const [best, ...others] = rankMatches(gazetteer, text);
  return others.some(
    ({ city, ranks: [confirmations] }) =>
      confirmations === best.ranks[0] &&
      placeKey(city.name) === placeKey(best.city.name) &&
      (city.country !== best.city.country ||
        city.region !== best.city.region) &&
      city.population >= best.city.population * RIVAL_SHARE,
  );
}
