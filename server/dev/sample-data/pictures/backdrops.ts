import { type Canvas, drawLight, drawLine, drawRange, drawRect, HORIZON_Y, PAVEMENT_Y, WIDTH } from './canvas.js';

export function drawSky({ palette, random }: Canvas): string {
  const sky = drawRect(0, 0, WIDTH, HORIZON_Y, 'url(#sky)');
  if (palette.hasStars) {
    const stars = drawRange(0, WIDTH, 18, (x) =>
      drawRect(x, random.pickNumber(0, 220), 2, 2, '#FFF', random.pickNumber(0.2, 0.9)),
    );
    const moonX = random.pickNumber(180, 780);
    return `${sky}${stars}<circle cx="${moonX}" cy="70" r="90" fill="url(#glow)" opacity=".4"/>
      <circle cx="${moonX}" cy="70" r="22" fill="#FFF6DC"/>`;
  }

  const clouds = drawRange(-40, WIDTH, 270, (x) => {
    const position = `${x + random.pickNumber(0, 90)} ${random.pickNumber(50, 190)}`;
    return `<path transform="translate(${position}) scale(${random.pickNumber(0.7, 1.3)})" fill="#FFF"
      opacity="${palette.hasLights ? 0.16 : 0.8}"
      d="M0 0a17 17 0 0 1 20-26a32 32 0 0 1 58-14a24 24 0 0 1 40 12a15 15 0 0 1 12 28z"/>`;
  });
  return sky + clouds;
}

function drawBuilding({ palette, random }: Canvas, x: number, height: number): string {
  const width = random.pickNumber(42, 62);
  const top = HORIZON_Y - height;
  const windowColor = palette.hasLights ? '#FFD98A' : '#DCEEFF';
  const windows = drawRange(top + 10, HORIZON_Y - 8, 14, (y) =>
    drawRange(x + 7, x + width - 10, 11, (windowX) =>
      random.pickBoolean(0.45) ? drawRect(windowX, y, 5, 6, windowColor, random.pickNumber(0.35, 0.95)) : '',
    ),
  );
  return drawRect(x, top, width, height, palette.buildings) + windows;
}

function drawBuildings(canvas: Canvas, maxHeight: number): string {
  const { palette, random } = canvas;
  const distantRow = drawRange(-20, WIDTH, 44, (x) => {
    const height = random.pickNumber(0.3, 1) * maxHeight;
    return drawRect(x, HORIZON_Y - height, 48, height, palette.distantBuildings);
  });
  return distantRow + drawRange(-10, WIDTH, 68, (x) => drawBuilding(canvas, x, random.pickNumber(0.25, 1) * maxHeight));
}

function drawWater({ palette, random }: Canvas, top = HORIZON_Y): string {
  const color = palette.hasLights ? '#FFD9A0' : '#FFF';
  const ripples = drawRange(0, WIDTH, 11, (x) =>
    drawRect(
      x,
      random.pickNumber(top + 3, PAVEMENT_Y),
      random.pickNumber(10, 44),
      2,
      color,
      random.pickNumber(0.1, 0.5),
    ),
  );
  return drawRect(0, top, WIDTH, PAVEMENT_Y - top, palette.water) + ripples;
}

function drawDeck(canvas: Canvas, y: number): string {
  const { structure } = canvas.palette;
  const lights = drawRange(12, WIDTH, 48, (x) => drawLight(canvas, x, y - 3, 2));
  return drawRect(0, y, WIDTH, 9, structure) + drawRect(0, y + 9, WIDTH, 9, structure, 0.5) + lights;
}

function drawPylon(canvas: Canvas, x: number, top: number): string {
  const legs = `M${x - 11} ${top}L${x - 19} 430M${x + 11} ${top}L${x + 19} 430`;
  const crossbeams = `M${x - 12} ${top + 22}h24M${x - 15} ${top + 110}h30`;
  return drawLine(legs + crossbeams, canvas.palette.structure, 9) + drawLight(canvas, x, top, 4);
}

function drawSuspensionBridge(canvas: Canvas): string {
  const [leftX, span, top, deckY] = [canvas.random.pickNumber(200, 280), 480, 120, 325];
  const { structure } = canvas.palette;
  const getCableY = (x: number): number => {
    const phase = (((x - leftX + span) % span) / span) * 2 - 1;
    return deckY - 16 - (deckY - 16 - top) * phase ** 2;
  };
  const start = leftX - span;
  const cable = `M${start} ${top}${drawRange(start, WIDTH + 12, 12, (x) => `L${x} ${getCableY(x)}`)}`;
  const hangers = drawRange(start, WIDTH, 24, (x) => `M${x} ${getCableY(x)}V${deckY}`);
  return [
    drawBuildings(canvas, 130),
    drawWater(canvas),
    drawLine(hangers, structure, 1.5, 0.6),
    drawLine(cable, structure, 4),
    drawRange(start, WIDTH, 48, (x) => drawLight(canvas, x, getCableY(x), 2.5)),
    drawDeck(canvas, deckY),
    drawPylon(canvas, leftX, top),
    drawPylon(canvas, leftX + span, top),
  ].join('');
}

function drawCableStayedBridge(canvas: Canvas): string {
  const leftX = canvas.random.pickNumber(230, 300);
  const pylons = drawRange(leftX, WIDTH, 440, (x) => {
    const stays = drawRange(1, 9, 1, (n) => `M${x - n * 27} 320L${x} ${215 - n * 13}L${x + n * 27} 320`);
    return drawLine(stays, canvas.palette.structure, 1.6, 0.75) + drawPylon(canvas, x, 92);
  });
  return drawBuildings(canvas, 70) + drawWater(canvas) + drawDeck(canvas, 320) + pylons;
}

function drawRamp(canvas: Canvas, edgeY: number, rise: number, tilt: number): string {
  const { structure, buildings } = canvas.palette;
  const getY = (x: number): number => edgeY - rise * (1 - ((2 * x) / WIDTH - 1) ** 2) + (tilt * x) / WIDTH;
  const path = `M-20 ${getY(-20)}${drawRange(0, WIDTH + 40, 20, (x) => `L${x} ${getY(x)}`)}`;
  const firstPierX = canvas.random.pickNumber(30, 190);
  return [
    drawRange(firstPierX, WIDTH, 230, (x) => drawRect(x - 9, getY(x), 18, PAVEMENT_Y - getY(x), structure, 0.7)),
    `<g transform="translate(0 11)">${drawLine(path, buildings, 16)}${drawLine(path, structure, 16, 0.4)}</g>`,
    drawLine(path, structure, 14),
    drawRange(firstPierX - 115, WIDTH, 115, (x) => {
      return drawLine(`M${x} ${getY(x)}v-34h9`, structure, 2) + drawLight(canvas, x + 9, getY(x) - 33, 3);
    }),
  ].join('');
}

function drawJunction(canvas: Canvas): string {
  const tilt = canvas.random.pickNumber(-70, 70);
  return [
    drawBuildings(canvas, 150),
    drawWater(canvas),
    drawRamp(canvas, 235, 85, tilt),
    drawRamp(canvas, 345, 70, -tilt),
  ].join('');
}

function drawSkyline(canvas: Canvas): string {
  const towerX = canvas.random.pickNumber(260, 700);
  const tower = `<g transform="translate(${towerX} ${HORIZON_Y})">
    ${canvas.palette.hasLights ? '<ellipse cy="-170" rx="110" ry="220" fill="url(#glow)" opacity=".6"/>' : ''}
    <path d="M-62 0Q-14-120-6-270L0-350L6-270Q14-120 62 0z" fill="#F4643C"/>
    <path d="M-26-158h52v16h-52zM-12-250h24v11h-24zM-13-205h26v9h-26zM-4-300h8v12h-8z" fill="#FFF3E0"/></g>`;
  return drawBuildings(canvas, 250) + tower + drawWater(canvas);
}

function drawBay(canvas: Canvas): string {
  const { palette, random } = canvas;
  const shoreY = 330;
  const mountain = `<g transform="translate(${random.pickNumber(300, 400)} ${shoreY})">
    <path d="M-330 0Q-120-50-34-170h68Q120-50 330 0z" fill="${palette.buildings}" opacity=".75"/>
    <path d="M-34-170h68q18 26 44 50l-30-8l-20 20l-24-22l-26 22l-18-22l-38 10q26-24 44-50" fill="${palette.structure}"/></g>`;
  const ventilationTower = `<g transform="translate(${random.pickNumber(660, 760)} 372)" fill="${palette.structure}">
    <path d="M-46 0Q-44-80 0-122V0zM8 0V-92Q44-56 46 0zM-66 0h132v10h-132z"/>
    ${drawLine('M-42-24H0M-36-48H0M-27-72H0M8-24H42M8-48H34', palette.water, 7, 0.7)}</g>`;
  return mountain + drawWater(canvas, shoreY) + ventilationTower;
}

export const BACKDROPS = {
  junction: drawJunction,
  cableStayedBridge: drawCableStayedBridge,
  suspensionBridge: drawSuspensionBridge,
  skyline: drawSkyline,
  bay: drawBay,
};
