const [WIDTH, HEIGHT] = [1200, 800];

interface Palette {
  wall: string;
  brick: string;
  accent: string;
  wood: string;
}

const PALETTES: readonly Palette[] = [
  { wall: '#F4EFE6', brick: '#B9654A', accent: '#4F8A8B', wood: '#D2AE82' },
  { wall: '#EEF2F1', brick: '#E4DCCD', accent: '#E39B5B', wood: '#BE9A72' },
  { wall: '#F6ECE7', brick: '#7D8791', accent: '#C9776A', wood: '#DDC3A0' },
  { wall: '#ECF0E6', brick: '#D8B58A', accent: '#7C9A6D', wood: '#B08762' },
  { wall: '#EAEEF5', brick: '#F3F0EA', accent: '#5C7BA6', wood: '#CDB494' },
  { wall: '#F5F1E3', brick: '#8E5B4C', accent: '#D6AE4E', wood: '#A67C5B' },
];
const [SKY, GLASS, LEAF, DARK, WHITE] = [
  '#CFE7F3',
  '#A9D2E6',
  '#6FA06B',
  '#3C4650',
  '#FFFFFF',
];

const box = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius: number = 0,
): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
const disc = (x: number, y: number, radius: number, fill: string): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const pane = (
  x: number,
  y: number,
  width: number,
  height: number,
  frame: string,
): string =>
  box(x, y, width, height, frame, 4) +
  repeat(2, (side) =>
    box(
      x + 8 + side * (width / 2 - 4),
      y + 8,
      width / 2 - 12,
      height - 16,
      GLASS,
    ),
  );
const plant = (x: number, ground: number, size: number): string =>
  box(x - size / 8, ground - size * 1.4, size / 4, size * 1.4, '#8A6A4F') +
  disc(x, ground - size * 2, size, LEAF) +
  disc(x - size * 0.6, ground - size * 1.5, size * 0.7, '#5F9160') +
  disc(x + size * 0.6, ground - size * 1.55, size * 0.7, '#7FAF78');
const lamp = (x: number, fill: string): string =>
  box(x - 2, 0, 4, 130, DARK) +
  disc(x, 182, 16, '#FFE9A8') +
  `<path d="M${x - 55} 180a55 55 0 0 1 110 0z" fill="${fill}"/>`;
const room = ({ wall, wood }: Palette): string =>
  box(0, 0, WIDTH, HEIGHT, wall) +
  box(0, 600, WIDTH, 200, wood) +
  box(0, 586, WIDTH, 16, WHITE) +
  repeat(4, (row) => box(0, 636 + row * 44, WIDTH, 2, '#0002'));

function outside({ brick, accent }: Palette, variant: number): string {
  const floors = 3 + (variant % 2);
  const top = 560 - floors * 112;
  return [
    box(0, 0, WIDTH, HEIGHT, SKY),
    disc(200 + variant * 150, 110, 54, '#FFF3C9'),
    box(0, 330, 270, 370, '#B7CCD8') + box(930, 270, 270, 430, '#C0D3DD'),
    box(0, 690, WIDTH, 110, '#A9AFB5') + box(0, 680, WIDTH, 26, '#D9DBDC'),
    box(330, top, 540, floors * 112 + 10, brick) +
      box(312, top - 24, 576, 26, DARK, 4),
    repeat(floors * 3, (index) =>
      pane(
        366 + (index % 3) * 168,
        top + 24 + Math.floor(index / 3) * 112,
        132,
        70,
        DARK,
      ),
    ),
    box(330, 570, 540, 112, '#59636D') +
      repeat(4, (pillar) => box(330 + pillar * 170, 570, 30, 112, brick)),
    box(520, 560, 160, 18, accent, 4) + pane(548, 586, 104, 96, WHITE),
    plant(210, 700, 80) + plant(1000, 700, 66),
  ].join('');
}

function livingRoom(palette: Palette): string {
  return [
    room(palette) + pane(380, 130, 440, 300, WHITE) + lamp(220, palette.accent),
    repeat(2, (side) => box(335 + side * 470, 105, 60, 400, '#DDD3C2', 12)),
    box(280, 655, 640, 95, '#F3EEE4', 46),
    box(360, 450, 480, 150, palette.accent, 30) +
      box(330, 535, 540, 105, palette.accent, 28) +
      box(380, 545, 440, 40, '#FFF3', 14),
    repeat(2, (side) => box(400 + side * 310, 475, 90, 76, '#FBF6EC', 16)),
    box(490, 660, 220, 18, '#7A5B41', 9) +
      repeat(2, (leg) => box(515 + leg * 160, 676, 10, 44, '#7A5B41')),
    plant(1010, 600, 62) + box(968, 570, 84, 80, WHITE, 12),
  ].join('');
}

function bedroom(palette: Palette): string {
  return [
    room(palette) + pane(900, 150, 230, 280, WHITE),
    repeat(
      2,
      (side) =>
        box(470 + side * 145, 160, 115, 140, WHITE, 4) +
        disc(527 + side * 145, 230, 32, side ? palette.wood : palette.accent),
    ),
    box(370, 370, 460, 190, '#8A6A4F', 22) + box(345, 500, 510, 190, WHITE, 24),
    repeat(2, (side) => box(410 + side * 200, 450, 180, 76, '#F7F3EA', 26)),
    box(335, 560, 530, 140, palette.accent, 24) +
      box(335, 560, 530, 34, '#FFF5', 16),
    box(190, 520, 120, 120, WHITE, 8) +
      box(246, 460, 8, 60, DARK) +
      box(212, 408, 76, 62, '#FFE9A8', 14),
  ].join('');
}

function kitchen(palette: Palette): string {
  return [
    room(palette),
    repeat(5, (door) => box(170 + door * 132, 120, 126, 160, WHITE, 6)),
    box(170, 290, 654, 150, '#0000000D') + pane(390, 305, 220, 110, WHITE),
    repeat(
      5,
      (door) =>
        box(170 + door * 132, 456, 126, 170, palette.accent, 6) +
        box(208 + door * 132, 480, 50, 7, WHITE, 3),
    ),
    box(160, 438, 674, 22, WHITE, 5) +
      box(680, 392, 90, 46, DARK, 8) +
      plant(250, 438, 24),
    box(860, 190, 190, 440, '#D5DADF', 14) +
      box(860, 360, 190, 5, '#9AA3AC') +
      box(880, 390, 9, 90, '#9AA3AC', 4),
  ].join('');
}

// The word SAMPLE as strokes, since the machine may have no fonts.
const SAMPLE_MARK =
  `<g transform="translate(500 724)">${box(0, 0, 200, 52, '#111827B3', 26)}` +
  `<path fill="none" stroke="${WHITE}" stroke-width="3.5" stroke-linecap="round" stroke-linejoin="round" d="M44 17c-12-6-20 6-8 9s6 15-8 9M52 37l9-22 9 22M56 30h10M79 37V15l10 15 10-15v22M110 37V15h7c10 0 10 13 0 13h-7M134 15v22h13M171 15h-14v22h14M157 26h11"/></g>`;

/** Flat drawings, marked as samples: for each of a few homes, the building and three rooms. */
export function sampleHomeDrawings(): string[][] {
  return PALETTES.map((palette, variant) =>
    [outside, livingRoom, bedroom, kitchen].map(
      (scene) =>
        `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${scene(palette, variant)}${SAMPLE_MARK}</svg>`,
    ),
  );
}
