/** A chart's figures for screen readers. The first cell of a row names it. */
export interface ChartTableProps {
  caption: string;
  columns: readonly string[];
  rows: readonly (readonly string[])[];
}
