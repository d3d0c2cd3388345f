import { GENDERS, type Gender } from '@villa/domain/api/accounts';
import { scopesAbove } from '../scopes';
import { addPeople, countablePeople, type People } from './withholding';

export interface Visit {
  person: string;
  gender: Gender;
  regionCode: string;
}

/** Five or more people of one gender in a region, or on one line within it. Totals are sums of these. */
export type InterestCell = [
  scope: string,
  gender: Gender,
  people: number,
  lineKey?: string,
];

type LinesOf = (regionCode: string) => readonly string[];

// A line adds up only groups that are shown anyway: two lines that differ by one neighbourhood would reveal any other.
function lineCells(
  counted: Map<string, People>,
  gender: Gender,
  linesOf: LinesOf,
): InterestCell[] {
  const riders = new Map<string, People>();
  for (const [regionCode, people] of counted) {
    for (const lineKey of linesOf(regionCode)) {
      for (const scope of scopesAbove(regionCode))
        addPeople(riders, `${scope} ${lineKey}`, people);
    }
  }
  return [...riders].map(([name, people]) => {
    const gap = name.indexOf(' ');
    return [name.slice(0, gap), gender, people.size, name.slice(gap + 1)];
  });
}

/** All that is kept of one month's visits. */
export function interestCells(
  visits: readonly Visit[],
  linesOf: LinesOf,
): InterestCell[] {
  return GENDERS.flatMap((gender) => {
    const visitors = new Map<string, People>();
    for (const visit of visits) {
      if (visit.gender === gender)
        addPeople(visitors, visit.regionCode, [visit.person]);
    }
    const counted = countablePeople(visitors);
    return [
      ...[...counted].map(([scope, people]): InterestCell => [
        scope,
        gender,
        people.size,
      ]),
      ...lineCells(counted, gender, linesOf),
    ];
  });
}
