/** A map of Japan that makes no request. It is for browsers only: the phone has Google's. */
import * as L from 'leaflet';
import { drawLabels } from './labels';
import { type Palette, PALETTES } from './palette';
import { drawLand, drawRails } from './shapes';

const TILE_SIZE = 256;
const ATTRIBUTION =
  '© <a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noreferrer">OpenStreetMap</a>, ekidata.jp, GeoNames';

class BaseMap extends L.GridLayer {
  private readonly palette: Palette;

  constructor(palette: Palette) {
    super({ tileSize: TILE_SIZE, minZoom: 5, maxZoom: 17, attribution: ATTRIBUTION });
    this.palette = palette;
  }

  protected override createTile({ x, y, z: zoom }: L.Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    // At least double, so that labels stay sharp when a zoom between two levels stretches the tile.
    const density = Math.max(2, Math.ceil(devicePixelRatio));
    canvas.width = canvas.height = TILE_SIZE * density;
    const pen = canvas.getContext('2d');
    if (!pen) return canvas;

    const [minX, minY] = [x * TILE_SIZE, y * TILE_SIZE];
    const box = { minX, minY, maxX: minX + TILE_SIZE, maxY: minY + TILE_SIZE };
    pen.scale(density, density);
    for (const draw of [drawLand, drawRails, drawLabels])
      draw({ pen, zoom, box, palette: this.palette });
    return canvas;
  }
}

/** Draws the coast, rail lines and names. To change the scheme, remove the layer and add another. */
export function addBaseMap(map: L.Map, scheme: keyof typeof PALETTES): L.Layer {
  const palette = PALETTES[scheme];
  // The colour shows in the hairline between stretched tiles, and while they are being drawn.
  map.getContainer().style.background = palette.land;
  return new BaseMap(palette).addTo(map);
}
