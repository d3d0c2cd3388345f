/** Ordered bands run from teal to orange, like the header, so that a shift in the mix reads as a shift in warmth. */
export const bandColours = {
  light: {
    price_band: [
      '#1E5253',
      '#358B8B',
      '#72BDB6',
      '#E7BE62',
      '#FB902E',
      '#CF5A16',
      '#86380F',
    ],
    area_band: ['#235C5C', '#55ABA6', '#F2A541', '#C2531A'],
  },
  dark: {
    price_band: [
      '#2F8181',
      '#4FB8B5',
      '#A9E0DA',
      '#F6DC9C',
      '#FBA94B',
      '#EC7126',
      '#B9501E',
    ],
    area_band: ['#358B8B', '#8AD6D0', '#F8C471', '#EC7126'],
  },
} as const;
