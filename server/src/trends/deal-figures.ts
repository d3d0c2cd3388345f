import type { DealType } from '@villa/domain/deals';
import type { Month } from '@villa/domain/months';
import {
  PROVINCES,
  districtCodeOf,
  provinceCodeOf,
} from '@villa/domain/regions';
import type { Coverage } from '../statistics';
import { totalOf, type Cube } from './cube';
import type { MeasureFigures } from './measure-figures';
import type { MonthState } from './period';
import { COUNTRY } from './scopes';

// A district that usually has this many deals a month does not have none by chance.
const NOTICEABLE_DEALS = 20;

/** One deal type's counts, and how far each month of them can be trusted. */
export class DealFigures implements MeasureFigures {
  readonly withholds = false;
  readonly months: readonly Month[];
  /** An operator may load only some provinces. A month is judged against those. */
  private readonly provinces: string[];
  private readonly usualDeals = new Map<string, Map<string, number>>();
  private readonly states = new Map<string, Map<Month, MonthState>>();

  constructor(
    readonly cube: Cube,
    private readonly dealType: DealType,
    private readonly coverage: Coverage,
  ) {
    this.months = coverage.months(dealType);
    this.provinces = PROVINCES.map(({ code }) => code).filter((code) =>
      coverage.latestMonth(dealType, code),
    );
    for (const province of this.provinces) {
      const months = coverage.months(dealType, province).length;
      const districts = [...cube.rows('region', province)];
      this.usualDeals.set(
        province,
        new Map(
          districts.map(([code, counts]) => [code, totalOf(counts) / months]),
        ),
      );
    }
  }

  stateOf(scope: string, month: Month): MonthState {
    let states = this.states.get(scope);
    if (!states) {
      states = new Map(
        this.months.map((each) => [each, this.judge(scope, each)]),
      );
      this.states.set(scope, states);
    }
    return states.get(month) ?? 'missing';
  }

  missingProvinces(scope: string): string[] {
    return PROVINCES.map(({ code }) => code).filter(
      (code) =>
        (scope === COUNTRY || code === provinceCodeOf(scope)) &&
        !this.provinces.includes(code),
    );
  }

  private judge(scope: string, month: Month): MonthState {
    const { coverage, dealType } = this;
    if (scope === COUNTRY)
      return this.provinces.every(
        (code) => this.stateOf(code, month) === 'settled',
      )
        ? 'settled'
        : 'marked';
    if (!coverage.isLoaded(dealType, month, scope)) return 'missing';
    if (coverage.isProvisional(dealType, month, scope)) return 'marked';
    const isOwnDistrictLoaded =
      districtCodeOf(scope) !== null && this.hasRows(scope, month);
    return !isOwnDistrictLoaded &&
      this.lacksMostDeals(provinceCodeOf(scope), month)
      ? 'marked'
      : 'settled';
  }

  private hasRows(districtCode: string, month: Month): boolean {
    return this.coverage.shareLoaded(this.dealType, month, districtCode) > 0;
  }

  /** One district's download loads its province's month, which would then read as a crash. */
  private lacksMostDeals(province: string, month: Month): boolean {
    let [present, absent] = [0, 0];
    for (const [code, usual] of this.usualDeals.get(province) ?? []) {
      if (this.hasRows(code, month)) present += usual;
      else absent += usual;
    }
    return absent > present && absent >= NOTICEABLE_DEALS;
  }
}
