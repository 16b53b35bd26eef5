import * as L from 'leaflet';
import RBush, { type BBox } from 'rbush';
import packed from '../../data/shapes.json';
import { project, type Tile } from './tile';

type Layer = keyof typeof packed;

interface Shape extends BBox {
  order: number;
  points: L.Point[];
}

const LOCAL_RAILS_FROM_ZOOM = 9;
/** Wider than any stroke, so that a line just outside a tile still colours its edge. */
const BLEED = 4;

function unpack(path: string, order: number): Shape {
  const steps = path.split(',').map((step) => parseInt(step, 36) / 1e4);
  const points: L.Point[] = [];
  for (let index = 0, lat = 0, lng = 0; index < steps.length; index += 2) {
    lat += steps[index] ?? 0;
    lng += steps[index + 1] ?? 0;
    points.push(project({ lat, lng }));
  }
  const bounds = L.bounds(points);
  const [min, max] = [bounds.getTopLeft(), bounds.getBottomRight()];
  return { order, points, minX: min.x, minY: min.y, maxX: max.x, maxY: max.y };
}

const indexes: Partial<Record<Layer, RBush<Shape>>> = {};

/** The shapes that touch a tile, in the tile's own pixels and in the same order on every tile. */
function shapesOn({ box, zoom }: Tile, layer: Layer): Pick<Shape, 'order' | 'points'>[] {
  const scale = 2 ** zoom;
  const index = (indexes[layer] ??= new RBush<Shape>().load(packed[layer].split('\n').map(unpack)));
  return index
    .search({
      minX: (box.minX - BLEED) / scale,
      minY: (box.minY - BLEED) / scale,
      maxX: (box.maxX + BLEED) / scale,
      maxY: (box.maxY + BLEED) / scale,
    })
    .sort((first, second) => first.order - second.order)
    .map(({ order, points }) => ({
      order,
      points: points.map(({ x, y }) => L.point(x * scale - box.minX, y * scale - box.minY)),
    }));
}

function trace(pen: CanvasRenderingContext2D, points: readonly L.Point[]): void {
  points.forEach(({ x, y }, index) => (index === 0 ? pen.moveTo(x, y) : pen.lineTo(x, y)));
}

export function drawLand(tile: Tile): void {
  const { pen, box, palette } = tile;
  const size = box.maxX - box.minX;
  const edges = L.bounds([-BLEED, -BLEED], [size + BLEED, size + BLEED]);
  pen.beginPath();
  for (const { points } of shapesOn(tile, 'islands'))
    trace(pen, L.PolyUtil.clipPolygon(points, edges));
  pen.fillStyle = palette.water;
  pen.fillRect(0, 0, size, size);
  pen.fillStyle = palette.land;
  pen.fill('evenodd');
}

export function drawRails(tile: Tile): void {
  const { pen, zoom, palette } = tile;
  const stroke = (layer: Layer, colours: readonly string[], width: number): void => {
    for (const { order, points } of shapesOn(tile, layer)) {
      pen.beginPath();
      trace(pen, points);
      pen.strokeStyle = colours[order % colours.length] ?? palette.nationalRail;
      pen.lineWidth = width;
      pen.stroke();
    }
  };
  const width = Math.max(0.6, (zoom - 7) / 4);
  pen.lineJoin = 'round';
  if (zoom >= LOCAL_RAILS_FROM_ZOOM) stroke('localRails', palette.localRails, width);
  stroke('nationalRails', [palette.nationalRail], width * 1.2);
}
