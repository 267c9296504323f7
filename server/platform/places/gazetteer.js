import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

const KM_PER_DEGREE = 111.2;
// A city of a million reaches about 5 km from its centre.
const REACH_KM_PER_ROOT_OF_PEOPLE = 0.005;
// Without a bound the worker's garbage adds over 100 MB before it is collected.
const WORKER_LIMITS = {
  maxOldGenerationSizeMb: 128,
  maxYoungGenerationSizeMb: 8,
};

const decoder = new TextDecoder();
const fieldsAt = ({ starts, bytes }, at) =>
  decoder.decode(bytes.subarray(starts[at], starts[at + 1])).split('\t');

function readIndex({ keys, labels, lats, lngs, populations, districts }) {
  const keyCount = keys.starts.length - 1;

  function cityAt(at) {
    const [name, country, region] = fieldsAt(labels, at);
    const population = populations[at];
    return { name, country, region, population, lat: lats[at], lng: lngs[at] };
  }

  function firstKeyFrom(wanted) {
    let [low, high] = [0, keyCount];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (fieldsAt(keys, middle)[0] < wanted) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  function citiesFrom(wanted, matches, limit) {
    const found = new Set();
    for (let at = firstKeyFrom(wanted); at < keyCount; at += 1) {
      const [key, city] = fieldsAt(keys, at);
      if (!matches(key)) break;
      found.add(Number(city));
    }
    return [...found]
      .sort((a, b) => a - b)
      .slice(0, limit)
      .map(cityAt);
  }

  return {
    named: name => citiesFrom(name, key => key === name),
    startingWith: (start, limit) =>
      citiesFrom(start, key => key.startsWith(start), limit),
    /** The largest city in each cell of a grid over the box, largest first. */
    largestIn({ west, south, east, north }, cellsAcross) {
      const eastOfWest = lng => (lng < west ? lng - west + 360 : lng - west);
      const width = eastOfWest(east);
      const cellAt = share => Math.floor(share * cellsAcross);
      const largest = new Map();
      for (let at = 0; at < lats.length; at += 1) {
        const isBetween = lats[at] >= south && lats[at] < north;
        if (isBetween && eastOfWest(lngs[at]) < width && !districts[at]) {
          const cell =
            cellAt((lats[at] - south) / (north - south)) * cellsAcross +
            cellAt(eastOfWest(lngs[at]) / width);
          if (!largest.has(cell)) largest.set(cell, at);
        }
      }
      return [...largest.values()].map(cityAt);
    },
    /** Measured to a city's edge, so that Berlin wins over its own suburbs. */
    nearest({ lat, lng }) {
      const squeeze = Math.cos((lat * Math.PI) / 180);
      let best = { km: Infinity };
      for (let at = 0; at < lats.length; at += 1) {
        const north = lats[at] - lat;
        const east = (((lngs[at] - lng + 540) % 360) - 180) * squeeze;
        const km =
          Math.sqrt(north ** 2 + east ** 2) * KM_PER_DEGREE -
          Math.sqrt(populations[at]) * REACH_KM_PER_ROOT_OF_PEOPLE;
        if (km < best.km && !districts[at]) best = { km, at };
      }
      return cityAt(best.at);
    },
  };
}

async function buildIndex() {
  const worker = new Worker(new URL('indexWorker.js', import.meta.url), {
    resourceLimits: WORKER_LIMITS,
    execArgv: [],
  });
  const [index] = await once(worker, 'message');
  return readIndex(index);
}

let loading;

/** GeoNames' cities, loaded on first use. Lists come largest first. */
export function loadGazetteer() {
  loading ??= buildIndex().catch(error => {
    loading = undefined;
    throw error;
  });
  return loading;
}
