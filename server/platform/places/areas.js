import { placeKey } from './words.js';

const LANGUAGES = ['en', 'es', 'de', 'fr', 'it', 'pt', 'nl', 'pl', 'sv'];
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

const COUNTRY_NAMES = {
  GB: 'UK|Great Britain|England|Scotland|Wales|Northern Ireland|Inglaterra|Escocia',
  US: 'USA|United States of America|EE. UU.|EEUU',
  NL: 'Holland|Holanda|The Netherlands',
  CZ: 'Czech Republic|República Checa',
  TR: 'Turkey',
  AE: 'UAE',
};

// By GeoNames' code of each region, which in the US is the postal one.
const REGION_NAMES = {
  US: `AL Alabama,AK Alaska,AZ Arizona,AR Arkansas,CA California,CO Colorado,
    CT Connecticut,DE Delaware,DC District of Columbia,FL Florida,GA Georgia,
    HI Hawaii,ID Idaho,IL Illinois,IN Indiana,IA Iowa,KS Kansas,KY Kentucky,
    LA Louisiana,ME Maine,MD Maryland,MA Massachusetts,MI Michigan,
    MN Minnesota,MS Mississippi,MO Missouri,MT Montana,NE Nebraska,NV Nevada,
    NH New Hampshire,NJ New Jersey,NM New Mexico,NY New York,
    NC North Carolina,ND North Dakota,OH Ohio,OK Oklahoma,OR Oregon,
    PA Pennsylvania,RI Rhode Island,SC South Carolina,SD South Dakota,
    TN Tennessee,TX Texas,UT Utah,VT Vermont,VA Virginia,WA Washington,
    WV West Virginia,WI Wisconsin,WY Wyoming`,
  CA: `01 Alberta|AB,02 British Columbia|BC,03 Manitoba|MB,04 New Brunswick|NB,
    05 Newfoundland|NL,07 Nova Scotia|NS,08 Ontario|ON,
    09 Prince Edward Island|PE,10 Quebec|QC,11 Saskatchewan|SK`,
  AU: `01 ACT,02 New South Wales|NSW,03 Northern Territory|NT,04 Queensland|QLD,
    05 South Australia|SA,06 Tasmania|TAS,07 Victoria|VIC,
    08 Western Australia|WA`,
};

const REGIONS = new Map(
  Object.entries(REGION_NAMES).flatMap(([country, regions]) =>
    [...regions.matchAll(/(\w\w) ([^,]+)/g)].map(([, code, names]) => [
      `${country}.${code}`,
      names.split('|'),
    ]),
  ),
);

/** What tells one Springfield from another; null outside REGION_NAMES. */
export const regionName = (country, region) =>
  REGIONS.get(`${country}.${region}`)?.[0] ?? null;

/** The server names countries, since Hermes has no `Intl.DisplayNames`. */
export function withCountryNames(places, language) {
  const namer = new Intl.DisplayNames(language, { type: 'region' });
  return places.map(it => ({ ...it, countryName: namer.of(it.country) }));
}

function listAreas() {
  const areas = new Map();
  const add = (area, names) => {
    for (const key of names.map(placeKey)) {
      areas.set(key, (areas.get(key) ?? new Set()).add(area));
    }
  };
  const namers = LANGUAGES.map(
    language =>
      new Intl.DisplayNames(language, { type: 'region', fallback: 'none' }),
  );
  for (const code of LETTERS.flatMap(a => LETTERS.map(b => a + b))) {
    if (namers[0].of(code)) {
      add(code, [code, ...namers.map(namer => namer.of(code) ?? code)]);
    }
  }
  for (const [code, names] of Object.entries(COUNTRY_NAMES)) {
    add(code, names.split('|'));
  }
  for (const [area, names] of REGIONS) add(area, [area.slice(3), ...names]);
  return areas;
}

let areasByKey;

/** The countries (`US`) and regions (`US.TX`) that go by a name or code. */
export function areasNamed(key) {
  areasByKey ??= listAreas();
  return areasByKey.get(key);
}

export const liesIn = (city, areas) =>
  areas.has(city.country) || areas.has(`${city.country}.${city.region}`);
