import { type Canvas, drawLight, drawLine, drawRange, drawRect, HEIGHT, PAVEMENT_Y, WIDTH } from './canvas.js';

const CAR_COLORS = ['#E5484D', '#F4F5FB', '#3B82F6', '#FFC53D', '#2FBF8F', '#AEB4CC', '#F4F5FB', '#FF8A4C', '#8B6CF0'];
const GLASS_COLOR = '#1D2547';

/** Side views, 160 units long, with the ground at y = 0. */
const COUPE = {
  body: 'M2-12V-32l22-3q26-19 48-19q22 0 42 19q38 3 44 13v10z',
  glass: 'M38-35q18-14 34-14q17 0 32 14z',
};
const SEDAN = {
  body: 'M2-12V-34q2-4 26-5l18-20h50l22 21q36 2 40 12v14z',
  glass: 'M36-39l13-15h20v15zM74-39v-15h20l15 15z',
};
const MINIVAN = {
  body: 'M4-12V-58q0-12 12-12h88l26 28q24 4 26 14v16z',
  glass: 'M13-44v-19h30v19zM48-44v-19h32v19zM85-44v-19h17l18 19z',
};

/** Back to front: the baseline and the scale of each row of cars. */
const ROWS = [
  { y: 505, scale: 0.62 },
  { y: 585, scale: 0.9 },
  { y: 695, scale: 1.25 },
];

function drawCarBody(shape: typeof COUPE, color: string): string {
  const wheels = [34, 126].map(
    (x) => `<circle cx="${x}" cy="-13" r="14" fill="#14152B"/><circle cx="${x}" cy="-13" r="7" fill="#C9CDE0"/>`,
  );
  return `<ellipse cx="80" rx="86" ry="6" fill="#0B0B20" opacity=".4"/>
    <path d="${shape.body}" fill="${color}" stroke="${color}" stroke-width="3" stroke-linejoin="round"/>
    <path d="${shape.glass}" fill="${GLASS_COLOR}"/>${drawRect(2, -19, 156, 8, '#000', 0.16)}
    ${drawRect(147, -28, 10, 4, '#FFF6D8')}${drawRect(1, -32, 7, 5, '#C81E3A')}${wheels.join('')}`;
}

function drawParkedCar(canvas: Canvas): string {
  const { random } = canvas;
  const body = drawCarBody(random.pickItem([COUPE, COUPE, SEDAN, SEDAN, MINIVAN]), random.pickItem(CAR_COLORS));
  const car = body + (random.pickBoolean(0.3) ? drawLight(canvas, 154, -26, 3) : '');
  return random.pickBoolean(0.5) ? car : `<g transform="translate(160 0) scale(-1 1)">${car}</g>`;
}

function drawRow(canvas: Canvas, { y, scale }: (typeof ROWS)[number], occupancy: number): string {
  const spaces = drawRange(canvas.random.pickNumber(-120, 0), WIDTH / scale, 184, (x) => {
    const car = canvas.random.pickBoolean(occupancy) ? drawParkedCar(canvas) : '';
    return `<g transform="translate(${x} 0)">${drawLine('M-6-24l-10 33h150', '#FFF', 2, 0.3)}${car}</g>`;
  });
  return `<g transform="translate(0 ${y}) scale(${scale})">${spaces}</g>`;
}

function drawRoadblock(): string {
  const patrolCar = `<g transform="translate(330 622) scale(1.8)">
    <circle cx="72" cy="-63" r="75" fill="url(#beacon)"/>${drawCarBody(SEDAN, '#F4F5FB')}
    ${drawRect(50, -27, 60, 15, '#14152B')}${drawRect(58, -67, 28, 7, '#FF3B47')}</g>`;
  const cones = drawRange(60, WIDTH, 120, (x) => {
    return `<g transform="translate(${x} 696)"><path d="M-20 0l15-66h10l15 66zM-28 0h56v7h-56z" fill="#FF6B35"/>
      <path d="M-14.5-24l3.6-16h21.8l3.6 16z" fill="#FFF"/></g>`;
  });
  return patrolCar + cones;
}

/** `occupancy` is the share of spaces taken, from 0 to 1. */
export function drawCarPark(canvas: Canvas, occupancy: number | 'closed'): string {
  const { palette } = canvas;
  const lightPools = drawRange(160, WIDTH, 320, (x) => {
    return `<ellipse cx="${x}" cy="570" rx="250" ry="110" fill="url(#glow)" opacity=".3"/>`;
  });
  return [
    drawRect(0, PAVEMENT_Y, WIDTH, HEIGHT - PAVEMENT_Y, palette.pavement),
    palette.hasLights ? lightPools : '',
    drawLine(
      `M0 436H${WIDTH}M0 451H${WIDTH}${drawRange(10, WIDTH, 40, (x) => `M${x} 436v15`)}`,
      palette.structure,
      3,
      0.7,
    ),
    ...ROWS.map((row) => drawRow(canvas, row, occupancy === 'closed' ? 0 : occupancy)),
    occupancy === 'closed' ? drawRoadblock() : '',
  ].join('');
}
