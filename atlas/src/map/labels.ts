import RBush, { type BBox } from 'rbush';
import { gazetteer } from '../gazetteer';
import type { Place } from '../place';
import { project, type Tile } from './tile';

interface Label extends BBox {
  place: Place;
  text: string;
  x: number;
  y: number;
}

/** The system's own faces: a canvas is drawn once, and would not wait for a web font. */
const FACES = '"Hiragino Sans", "Yu Gothic UI", "Noto Sans CJK JP", sans-serif';
const STYLES = {
  station: { size: 11, weight: 400, drop: 11 },
  municipality: { size: 13, weight: 700, drop: 0 },
};
const DOT_RADIUS = 2.75;

function appearsAt({ kind, rank }: Place, zoom: number): boolean {
  if (kind === 'station') return zoom >= (rank >= 4 ? 10 : rank >= 2 ? 11 : 12);
  return zoom <= 14 && zoom >= (rank >= 9 ? 5 : rank >= 4 ? 8 : 11);
}

function importance({ kind, rank }: Place): number {
  return kind === 'municipality' ? rank * 1.5 : rank;
}

/** Places all of a zoom's labels at once, the best known first, so that neighbouring tiles agree. */
function layOut(zoom: number): RBush<Label> {
  const labels = new RBush<Label>();
  const breathingRoom = zoom >= 13 ? 5 : 10;
  const places = gazetteer()
    .map(({ place }) => place)
    .filter((place) => appearsAt(place, zoom))
    .sort((first, second) => importance(second) - importance(first));

  for (const place of places) {
    const { size, drop } = STYLES[place.kind];
    const { x, y } = project(place).multiplyBy(2 ** zoom);
    const text = place.kind === 'station' ? place.name : place.name.replace(/^.+市(?=.+区$)/, '');
    // Japanese letters are square, so a label's width needs no measuring.
    const reach = (text.length * size) / 2 + breathingRoom;
    const rise = size / 2 + breathingRoom;
    const box = { minX: x - reach, maxX: x + reach, minY: y - rise, maxY: y + drop + rise };
    if (!labels.collides(box)) labels.insert({ ...box, place, text, x, y });
  }
  return labels;
}

const layouts: Partial<Record<number, RBush<Label>>> = {};

export function drawLabels({ pen, zoom, box, palette }: Tile): void {
  pen.textAlign = 'center';
  pen.textBaseline = 'middle';
  for (const label of (layouts[zoom] ??= layOut(zoom)).search(box)) {
    const { kind } = label.place;
    const { size, weight, drop } = STYLES[kind];
    const [x, y] = [label.x - box.minX, label.y - box.minY];

    pen.font = `${weight} ${size}px ${FACES}`;
    pen.lineWidth = 3;
    pen.strokeStyle = palette.land;
    pen.strokeText(label.text, x, y + drop);
    pen.fillStyle = palette[kind];
    pen.fillText(label.text, x, y + drop);

    if (kind === 'station') {
      pen.beginPath();
      pen.arc(x, y, DOT_RADIUS, 0, 2 * Math.PI);
      pen.fillStyle = palette.stationDot;
      pen.fill();
      pen.lineWidth = 1;
      pen.strokeStyle = palette.station;
      pen.stroke();
    }
  }
}
