import { DealFlag, type Deal } from '@villa/domain/deals';
import { FIRST_MONTH, daysInMonth, type Month } from '@villa/domain/months';
import type { ResolvedAddress } from '@villa/domain/regions';
import {
  RefusedFile,
  garbled,
  looksGarbled,
  type Row,
  type Table,
} from '../../tables';
import {
  FEED_ADDRESS_JOINT,
  cellReaders,
  type CellReaders,
} from './cell-readers';
import { KRW_PER_UNIT, namesVillas } from './cells';
import { ABSENT, isDealHeader, type Columns, type Field } from './columns';
import { otherTypeIn } from './housing-type';
import { isPlainLot, readLot } from './names';
import { readCondition } from './notice';
import { plainDecimal, plainWhole } from './plain-numbers';
import { otherHousing } from './refusals';
import type { Tally } from './tally';

const MIN_AREA_M2 = 5;
const SHORTEST_MONTH = 28;
const QUOTED_LENGTH = 60;

type Cells = readonly string[];

// Reading past either end of an array is slow, and this runs for every cell.
function at(cells: Cells, index: number): string {
  return index >= 0 && index < cells.length ? (cells[index] ?? '') : '';
}

/** Turns each row of a table, in any layout, into a deal or a reason to skip it. */
export class RowReader {
  private readonly read: CellReaders;

  constructor(
    private readonly table: Table,
    private readonly columns: Columns,
    private readonly lastMonth: Month,
    private readonly tally: Tally,
  ) {
    this.read = cellReaders(table.decode);
  }

  add(row: Row): void {
    const { read, columns, tally } = this;
    const { cells } = row;
    const date = read.day(at(cells, columns.day));
    const month = this.monthOf(cells) ?? date?.month;
    if (!(month && date) && this.isAside(row)) return;
    tally.rowsRead++;
    if (!month)
      return this.unreadable(
        row,
        columns.yearMonth === ABSENT ? 'day' : 'yearMonth',
      );
    if (month < FIRST_MONTH) return tally.skip('before_2014_07');
    if (month > this.lastMonth) return tally.skip('running_month');
    if (
      !date ||
      (date.month ?? month) !== month ||
      (date.day > SHORTEST_MONTH && date.day > daysInMonth(month))
    ) {
      return this.unreadable(row, 'day');
    }
    this.checkHousingType(cells);
    const place = this.placeOf(row);
    if (!place) return;
    const kind = read.contractKind(at(cells, columns.contractKind));
    if (kind === null) return this.unreadable(row, 'contractKind');

    const deals = tally.cover(place, month, date.day, kind);
    if (tally.dealType === 'jeonse' && !this.isJeonse(row)) return;
    const deal = this.dealOf(
      row,
      place,
      month,
      date.day,
      kind | (date.isRange ? DealFlag.dayIsRange : 0),
    );
    if (!deal) return;
    deals.push(deal);
    tally.deals.push(deal);
  }

  private dealOf(
    row: Row,
    place: ResolvedAddress,
    month: Month,
    day: number,
    flags: number,
  ): Deal | undefined {
    const { read, columns, tally } = this;
    const { cells } = row;
    const isSale = tally.dealType === 'sale';
    const priceCell = at(cells, isSale ? columns.price : columns.deposit);
    const areaCell = at(cells, columns.area);
    const price =
      plainWhole(priceCell) * KRW_PER_UNIT || read.amount(priceCell);
    const areaM2 = plainDecimal(areaCell) || read.area(areaCell);
    const floor = read.floor(at(cells, columns.floor));
    const builtYear = read.year(at(cells, columns.builtYear));
    const cancelledOn = read.cancellation(at(cells, columns.cancelledOn));
    const cancelled = read.cancellation(at(cells, columns.cancelled));
    if (price === null)
      return this.unreadable(row, isSale ? 'price' : 'deposit');
    if (price <= 0) return tally.skip('no_price');
    if (areaM2 === null) return this.unreadable(row, 'area');
    if (areaM2 < MIN_AREA_M2) return tally.skip('under_5_m2');
    if (floor === null) return this.unreadable(row, 'floor');
    if (builtYear === null) return this.unreadable(row, 'builtYear');
    if (cancelledOn === null) return this.unreadable(row, 'cancelledOn');
    if (cancelled === null) return this.unreadable(row, 'cancelled');
    return {
      dealType: tally.dealType,
      districtCode: place.districtCode,
      neighbourhood: place.neighbourhood,
      lot: this.lotOf(cells, place),
      building: at(
        cells,
        columns.building === ABSENT ? columns.complex : columns.building,
      ),
      month,
      day,
      price,
      areaM2,
      floor,
      builtYear,
      flags:
        flags |
        cancelledOn |
        cancelled |
        read.buyer(at(cells, columns.buyer)) |
        read.dealing(at(cells, columns.dealing)),
    };
  }

  private monthOf(cells: Cells): Month | null {
    const { read, columns } = this;
    if (columns.yearMonth !== ABSENT)
      return read.month(at(cells, columns.yearMonth));
    return read.month(
      `${read.year(at(cells, columns.year))}-${read.whole(at(cells, columns.month))}`,
    );
  }

  private placeOf({ cells, line }: Row): ResolvedAddress | null {
    const { read, columns } = this;
    const isFeed = columns.address === ABSENT;
    const cell = isFeed
      ? at(cells, columns.feedDistrict) +
        FEED_ADDRESS_JOINT +
        at(cells, columns.feedNeighbourhood)
      : at(cells, columns.address);
    const place = isFeed ? read.feedAddress(cell) : read.address(cell);
    if (place) return place;
    if (looksGarbled(read.text(cell))) throw garbled();
    this.tally.report(
      'unknown_district',
      line,
      `unknown district in ${this.quote(cell)}`,
    );
    return null;
  }

  private lotOf(cells: Cells, { ri }: ResolvedAddress): string {
    const { read, columns } = this;
    const cell = at(cells, columns.lot);
    const lot = isPlainLot(cell)
      ? cell
      : readLot(
          read.text(cell),
          read.whole(at(cells, columns.mainLot)) ?? 0,
          read.whole(at(cells, columns.subLot)) ?? 0,
        );
    return ri && lot ? `${ri} ${lot}` : lot;
  }

  private isJeonse(row: Row): boolean {
    const { read, columns } = this;
    const type = read.leaseType(at(row.cells, columns.leaseType));
    if (type === 'jeonse') return true;
    const rent =
      type === 'unstated' && columns.rent !== ABSENT
        ? read.amount(at(row.cells, columns.rent))
        : null;
    if (type === 'rent' || rent) this.tally.skip('monthly_rent');
    else if (rent === null)
      this.unreadable(
        row,
        type === 'unstated' && columns.rent !== ABSENT ? 'rent' : 'leaseType',
      );
    return rent === 0;
  }

  private checkHousingType(cells: Cells): void {
    const type = this.read.text(at(cells, this.columns.housingType));
    if (type === '' || namesVillas(type)) return;
    throw looksGarbled(type)
      ? garbled()
      : otherHousing(otherTypeIn(type) ?? `“${type}”`);
  }

  /** A note or a repeated header is not a row. A second notice could have asked for anything. */
  private isAside({ cells, line }: Row): boolean {
    const texts = cells.map(this.read.text);
    const isHeader = isDealHeader(texts);
    const isSameHeader =
      isHeader &&
      texts.every(
        (text, index) =>
          text === (this.table.header[index] ?? '').normalize('NFKC'),
      );
    if (
      (isHeader && !isSameHeader) ||
      texts.some((text) => readCondition(text)?.[0] === '계약일자')
    ) {
      throw new RefusedFile(
        `A second download begins on line ${line}. Import each download as its own file.`,
      );
    }
    return (
      isHeader ||
      texts.filter(Boolean).length <= 1 ||
      cells.length < this.table.header.length / 2
    );
  }

  private unreadable({ cells, line }: Row, field: Field): undefined {
    const index = this.columns[field];
    this.tally.report(
      'unreadable',
      line,
      `cannot read ${this.quote(at(cells, index))} as ${this.table.header[index]}`,
    );
  }

  private quote(cell: string): string {
    return JSON.stringify(this.read.text(cell).slice(0, QUOTED_LENGTH));
  }
}
