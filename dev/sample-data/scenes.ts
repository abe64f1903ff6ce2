import { range } from "lodash-es";

/** Each scene is SVG markup on a canvas of 400 x 300. */
type Random = () => number;

function drawRect(x: number, y: number, width: number, height: number, fill: string, attributes = ""): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" ${attributes}/>`;
}

function repeatShape(count: number, draw: (index: number) => string): string {
  return range(count).map(draw).join("");
}

function drawSky(random: Random): string {
  const clouds = repeatShape(
    7,
    () =>
      `<ellipse cx="${random() * 400}" cy="${random() * 90}" rx="${30 + random() * 40}" ry="9" fill="#fff" opacity=".7"/>`,
  );
  return `${drawRect(0, 0, 400, 300, "url(#sky)")}<g filter="url(#blur)">${clouds}</g>`;
}

function drawFoliage(random: Random, x: number, y: number, radius: number): string {
  const getOffset = (): number => (random() + random() - 1) * radius;
  const leaves = repeatShape(
    70,
    () =>
      `<circle cx="${x + getOffset()}" cy="${y + getOffset()}" r="${radius / 4}" fill="hsl(${88 + random() * 30} 36% ${17 + random() * 18}%)"/>`,
  );
  return `<g filter="url(#rough)">${leaves}</g>`;
}

function drawShingles(random: Random, width: number, height: number): string {
  const hue = random() > 0.5 ? 28 : 210;
  return repeatShape(Math.ceil(420 / height), (row) =>
    repeatShape(Math.ceil(600 / width), (column) =>
      drawRect(
        (column + (row % 2) / 2) * width - 100,
        row * height - 60,
        width,
        height,
        `hsl(${hue} 9% ${29 + random() * 13}%)`,
        `stroke="#1b1c1e" stroke-width="${height / 14}"`,
      ),
    ),
  );
}

function drawSiding(hue: number, x: number, y: number, width: number, rowCount: number, rowHeight: number): string {
  return repeatShape(
    rowCount,
    (row) =>
      drawRect(x, y + row * rowHeight, width, rowHeight, `hsl(${hue} 24% 76%)`) +
      drawRect(x, y + row * rowHeight, width, rowHeight / 8, "#0003"),
  );
}

function drawWindow(x: number, y: number, width: number, height: number): string {
  const frame = `stroke="#f7f6f1" stroke-width="${width / 14}"`;
  return `${drawRect(x, y, width, height, "url(#glass)", frame)}<path d="M${x + width / 2} ${y}v${height}M${x} ${y + height / 2}h${width}" ${frame}/>`;
}

function drawHouse(random: Random): string {
  const hue = 30 + Math.floor(random() * 3) * 85;
  return [
    drawSky(random),
    drawFoliage(random, 30, 150, 70) + drawFoliage(random, 375, 160, 62),
    drawRect(0, 222, 400, 78, "#5f8340"),
    `<path d="M186 232h30l26 68h-84z" fill="#c4bfb4"/>`,
    drawSiding(hue, 82, 142, 238, 15, 6) + drawRect(82, 142, 238, 9, "#0004") + drawRect(256, 66, 20, 40, "#8c4f3d"),
    `<clipPath id="roof"><path d="M66 144l52-60h166l52 60z"/></clipPath><g clip-path="url(#roof)">${drawShingles(random, 20, 7)}</g>`,
    drawRect(64, 142, 274, 4, "#f2f0ea") + drawWindow(106, 164, 52, 40) + drawWindow(244, 164, 52, 40),
    drawRect(186, 168, 30, 64, "#7b2f2a", 'stroke="#f7f6f1" stroke-width="3"'),
    [100, 150, 252, 302].map((x) => drawFoliage(random, x, 228, 20)).join(""),
  ].join("");
}

function drawRoofSlope(random: Random): string {
  const hailMarks = repeatShape(5, (index) => {
    const center = `cx="${60 + index * 68 + random() * 20}" cy="${60 + random() * 180}"`;
    return `<circle ${center} r="6" fill="#141414" opacity=".8"/><circle ${center} r="19" fill="none" stroke="#f6e27a" stroke-width="2.4"/>`;
  });
  return `<g transform="rotate(${random() * 16 - 8} 200 150)">${drawShingles(random, 78, 32)}</g><g filter="url(#rough)">${hailMarks}</g>`;
}

function drawGutter(random: Random): string {
  const dents = repeatShape(
    6,
    (index) =>
      `<ellipse cx="${30 + index * 52 + random() * 24}" cy="${128 + random() * 16}" rx="8" ry="5" fill="url(#dent)"/>`,
  );
  const gutter =
    drawRect(-60, 158, 520, 22, "#0005") +
    drawRect(318, 150, 34, 220, "url(#metal)") +
    drawRect(-60, 112, 520, 48, "url(#metal)", 'rx="6"');
  return `<g transform="rotate(${-3 - random() * 6} 200 150)">${drawShingles(random, 64, 22)}${drawSiding(45, -60, 150, 520, 9, 26)}${gutter}${dents}</g>`;
}

function drawCrackedWindow(random: Random): string {
  const cracks = repeatShape(
    9,
    (index) =>
      `M160 104l${Math.cos(index * 0.7) * (16 + random() * 18)} ${Math.sin(index * 0.7) * (18 + random() * 22)}`,
  );
  const wall = drawSiding(200 * Math.round(random()) + 20, 0, 0, 400, 13, 24);
  return `${wall}${drawRect(70, 46, 260, 196, "#31464d")}${drawWindow(118, 50, 164, 188)}<path d="${cracks}" stroke="#eef6fa" stroke-width=".9"/>${drawFoliage(random, 360, 300, 70)}`;
}

function drawCeiling(random: Random): string {
  const x = 150 + random() * 90;
  const stain = repeatShape(
    3,
    (index) =>
      `<ellipse cx="${x + index * 6}" cy="88" rx="${84 - index * 24}" ry="${46 - index * 13}" fill="#b08642" fill-opacity=".24" stroke="#8f6a30" stroke-opacity=".5"/>`,
  );
  const walls = `<path d="M0 150l230 62v88H0z" fill="#b7c3bd"/><path d="M230 212l170-84v172H230z" fill="#9fada7"/><path d="M0 150l230 62 170-84" fill="none" stroke="#fbfaf6" stroke-width="9"/>`;
  return `${drawRect(0, 0, 400, 300, "#ebe7dd")}<g filter="url(#warp)">${stain}</g>${walls}`;
}

function drawKitchen(random: Random): string {
  const color = `hsl(${150 + random() * 70} 20% 40%)`;
  const tiles = repeatShape(96, (index) =>
    drawRect(
      (index % 16) * 27 - (Math.floor(index / 16) % 2) * 13,
      104 + Math.floor(index / 16) * 13,
      27,
      13,
      "#f4f2ec",
      'stroke="#cfcabe"',
    ),
  );
  const drawCabinet = (x: number, y: number): string =>
    drawRect(x, y, 66, 100, color, 'stroke="#0006"') +
    drawRect(x + 9, y + 9, 48, 82, "#0002") +
    drawRect(x + 59, y + 38, 3, 22, "#d9bd76");
  const faucet = `<path d="M200 182v-30a11 11 0 0 1 22 0v6" fill="none" stroke="#7d858a" stroke-width="4"/>`;
  return [
    drawRect(0, 0, 400, 300, "#e4dfd3"),
    tiles,
    drawWindow(152, 26, 96, 92),
    [0, 66, 268, 334].map((x) => drawCabinet(x, 6)).join(""),
    repeatShape(7, (index) => drawCabinet(index * 66 - 30, 194)),
    faucet,
    drawRect(0, 182, 400, 13, "#3b3a3a"),
    drawFoliage(random, 90, 166, 18),
  ].join("");
}

export const SCENES = {
  house: drawHouse,
  shingles: drawRoofSlope,
  gutter: drawGutter,
  window: drawCrackedWindow,
  ceiling: drawCeiling,
  kitchen: drawKitchen,
};
