import {
  type GeocodeResponse,
  type GeocodeResult,
  SCHOOL_LEVELS,
  SEARCH_RESULT_LIMIT,
} from '@villa/domain/api/nearby';
import type { SearchMatch } from '@villa/domain/api/regions';
import { groupBy } from '@villa/domain/collections';
import type { LatLng } from '@villa/domain/distance';
import { districtsUnder, findRegion, regionLabel } from '@villa/domain/regions';
import type { Store } from '../db/store';
import { searchPlaces } from '../market';
import {
  type MapPoint,
  type Network,
  loadNetwork,
  neighbourhoodCentres,
  pointsIn,
  pointsNamed,
  searchKey,
} from '../reference';
import { readTypedAddress } from './typed-address';

type Centres = ReadonlyMap<string, LatLng>;

const HALF_OF_RESULTS = SEARCH_RESULT_LIMIT / 2;
const MAX_REGIONS_SEARCHED = 3;

/** Deal records hold no positions, so a lot or building is put at the centre of its region. */
function atCentre(
  centres: Centres,
  regionCode: string,
  detail: string = '',
  name: string = detail,
): GeocodeResult[] {
  const region = findRegion(regionCode);
  if (!region) return [];
  const { lat, lng } = centres.get(regionCode) ?? region;
  const address = `${regionLabel(regionCode, 'ko')} ${detail}`.trim();
  return [
    {
      kind: detail ? 'building' : 'region',
      name: name || region.nameKo,
      address,
      regionCode,
      lat,
      lng,
      approximate: true,
    },
  ];
}

function fromMatch(
  match: SearchMatch,
  centres: Centres,
  network: Network,
): GeocodeResult[] {
  const { code, level, nameKo } = match.region;
  if (match.kind === 'building')
    return atCentre(
      centres,
      code,
      match.lot,
      match.building || `${nameKo} ${match.lot}`,
    );
  if (match.kind === 'region') {
    // A home lies in a district, so a province or city offers those that it has.
    const codes =
      level === 'neighbourhood'
        ? [code]
        : districtsUnder(code).map((district) => district.code);
    return codes.flatMap((each) => atCentre(centres, each));
  }
  return network.stations
    .filter(
      ({ name, regionCode }) =>
        `${name}역` === match.station && regionCode === code,
    )
    .map(({ lat, lng }) => ({
      kind: 'station',
      name: match.station,
      address: regionLabel(code, 'ko'),
      regionCode: code,
      lat,
      lng,
      approximate: false,
    }));
}

function fromPoint({
  category,
  name,
  address,
  region_code,
  lat,
  lng,
}: MapPoint): GeocodeResult {
  return {
    kind: SCHOOL_LEVELS.some((level) => level === category)
      ? 'school'
      : 'place',
    name,
    address: address || regionLabel(region_code, 'ko'),
    regionCode: region_code,
    lat,
    lng,
    approximate: false,
  };
}

/** Finds regions, stations, schools, places and the buildings in the deal records. Call it outside any transaction. */
export async function geocode(
  store: Store,
  text: string,
): Promise<GeocodeResponse> {
  if (searchKey(text) === '') return { results: [] };
  const centres = await store.read(neighbourhoodCentres);
  const network = await store.read(loadNetwork);
  const { regionCodes, detail } = readTypedAddress(text, centres);

  const matches = (
    await searchPlaces(store, text, SEARCH_RESULT_LIMIT)
  ).flatMap((match) => fromMatch(match, centres, network));
  const points = await pointsNamed(store.db, text, HALF_OF_RESULTS);
  for (const code of searchKey(detail)
    ? regionCodes.slice(0, MAX_REGIONS_SEARCHED)
    : []) {
    points.push(...(await pointsIn(store.db, code, detail, HALF_OF_RESULTS)));
  }
  // An address with a number stands as typed, though no deal was ever made there.
  const isNumbered = /\d/.test(detail);
  const typed = regionCodes.flatMap((code) => {
    const name = isNumbered ? `${findRegion(code)?.nameKo} ${detail}` : '';
    return atCentre(centres, code, isNumbered ? detail : '', name);
  });

  const regionsAndStations = matches.filter(({ kind }) => kind !== 'building');
  const buildings = matches.filter(({ kind }) => kind === 'building');
  const sameAddress = buildings.filter(({ address }) =>
    typed.some((each) => each.address === address),
  );
  const ranked = [
    ...regionsAndStations.slice(0, HALF_OF_RESULTS),
    ...sameAddress,
    ...(isNumbered || detail === '' ? typed : []),
    ...points.map(fromPoint),
    ...buildings,
    ...regionsAndStations,
    ...typed,
  ];
  const distinct = groupBy(ranked, ({ kind, name, address }) =>
    kind === 'building' ? address : `${address} ${name}`,
  );
  return {
    results: [...distinct.values()]
      .flatMap((same) => same.slice(0, 1))
      .slice(0, SEARCH_RESULT_LIMIT),
  };
}
