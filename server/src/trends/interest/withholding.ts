import { SMALLEST_SHOWN_GROUP } from '@villa/domain/api/trends';
import { COUNTRY, scopesAbove } from '../scopes';

export type People = Set<string>;

export function addPeople(
  groups: Map<string, People>,
  key: string,
  people: Iterable<string>,
): void {
  const group = groups.get(key) ?? new Set();
  for (const person of people) group.add(person);
  groups.set(key, group);
}

/**
 * Takes who looked at each region, and gives who may be counted in it and in each region above.
 * A region counts those already counted within it, and the others only if there are five or more,
 * so that taking its parts from its total never leaves a small group.
 */
export function countablePeople(
  visitors: ReadonlyMap<string, People>,
): Map<string, People> {
  const seen = new Map<string, People>();
  const chains = new Map<string, string[]>([[COUNTRY, []]]);
  for (const [regionCode, people] of visitors) {
    const chain = [...scopesAbove(regionCode), regionCode];
    chain.forEach((code, depth) => {
      addPeople(seen, code, people);
      chains.set(code, chain.slice(0, depth));
    });
  }

  const counted = new Map<string, People>();
  const narrowestFirst = [...chains].sort(
    ([, a], [, b]) => b.length - a.length,
  );
  for (const [code, above] of narrowestFirst) {
    const everyone = seen.get(code) ?? new Set();
    const others = everyone.size - (counted.get(code)?.size ?? 0);
    if (others >= SMALLEST_SHOWN_GROUP) counted.set(code, everyone);
    const [people, parent] = [counted.get(code), above.at(-1)];
    if (people && parent !== undefined) addPeople(counted, parent, people);
  }
  return counted;
}
