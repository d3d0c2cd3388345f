import type { Station } from '@villa/domain/api/nearby';
import type { RegionMatch, StationMatch } from '@villa/domain/api/regions';
import {
  CITIES,
  DISTRICTS,
  PROVINCES,
  type Region,
  ancestorsOf,
  findRegion,
  formerNames,
  regionName,
} from '@villa/domain/regions';
import { OTHER_PROVINCE_NAMES } from '@villa/domain/regions/province-table';
import { perFiguresVersion } from '../../db/figures-version';
import { loadNetwork } from '../../reference';
import { type Coverage, readCoverage } from '../../statistics';
import { nameOf, requireRegion } from '../region';
import { countedNeighbourhoods } from '../region-lists';
import type { Named } from './matching';
import { type Spellings, spellingsOf } from './spelling';

export interface Place extends Named {
  match: RegionMatch | StationMatch;
}

const spellingsByCode = new Map<string, Spellings>();

function regionSpellings(region: Region): Spellings {
  const spellings =
    spellingsByCode.get(region.code) ??
    spellingsOf(
      [
        region.nameKo,
        regionName(region, 'ko'),
        ...(OTHER_PROVINCE_NAMES[region.code]?.split(' ') ?? []),
      ],
      region.nameEn,
    );
  spellingsByCode.set(region.code, spellings);
  return spellings;
}

/** Market deals by the code of every region that has any. */
function countDeals(coverage: Coverage): Map<string, number> {
  const counts = new Map<string, number>();
  for (const district of DISTRICTS) {
    let total = 0;
    for (const { code, dealCount } of countedNeighbourhoods(
      coverage,
      district.code,
    )) {
      counts.set(code, dealCount);
      total += dealCount;
    }
    for (const { code } of [district, ...ancestorsOf(district.code)])
      counts.set(code, (counts.get(code) ?? 0) + total);
  }
  return counts;
}

export function locate(
  region: Region,
): Pick<RegionMatch, 'region' | 'parents'> {
  return {
    region: nameOf(region),
    parents: ancestorsOf(region.code).map(nameOf),
  };
}

function regionPlace(
  region: Region,
  dealCount: number = 0,
): Place & { match: RegionMatch } {
  return {
    match: { kind: 'region', ...locate(region), dealCount, formerName: null },
    spellings: regionSpellings(region),
    parentSpellings: ancestorsOf(region.code).map(regionSpellings),
  };
}

/** The label's last word is the name that went; the words before it are where it lay. */
function formerPlace(label: string, region: Region, dealCount?: number): Place {
  const { match, parentSpellings } = regionPlace(region, dealCount);
  const [name = label, ...above] = label.split(' ').reverse();
  return {
    match: { ...match, formerName: label },
    spellings: spellingsOf([name]),
    parentSpellings: [
      ...parentSpellings,
      ...above.map((word) => spellingsOf([word])),
    ],
  };
}

function stationPlace(
  station: Station,
  region: Region,
  dealCount: number = 0,
): Place {
  const name = `${station.name}역`;
  return {
    match: { kind: 'station', ...locate(region), dealCount, station: name },
    spellings: spellingsOf([name], `${station.nameEn} station`),
    parentSpellings: [...ancestorsOf(region.code), region]
      .filter(({ level }) => level !== 'neighbourhood')
      .map(regionSpellings),
  };
}

/** Every region, former name and station. Call it inside `store.read`. */
export const loadPlaces = perFiguresVersion(async (db): Promise<Place[]> => {
  const counts = countDeals(await readCoverage(db));
  const { stations } = await loadNetwork(db);
  const codes = new Set([
    ...[...PROVINCES, ...CITIES, ...DISTRICTS].map(({ code }) => code),
    ...counts.keys(),
  ]);
  return [
    ...[...codes].map((code) =>
      regionPlace(requireRegion(code), counts.get(code)),
    ),
    ...formerNames().flatMap(({ label, codes: successors }) =>
      successors.map((code) =>
        formerPlace(label, requireRegion(code), counts.get(code)),
      ),
    ),
    ...stations.flatMap((station) => {
      const region = findRegion(station.regionCode);
      return region
        ? stationPlace(station, region, counts.get(region.code))
        : [];
    }),
  ];
});
