import { encode } from 'jpeg-js';

type Bounds = [left: number, top: number, width: number, height: number];

interface BoxStyle {
  radius?: number;
  /** The width of the soft edge in pixels. */
  blur?: number;
  opacity?: number;
  /** The width of the bottom edge relative to the top edge. */
  taper?: number;
  isGradientHorizontal?: boolean;
}

function interpolateGradient(stops: Buffer[], position: number, channel: number): number {
  const scaledPosition = Math.min(1, Math.max(0, position)) * (stops.length - 1);
  const startValue = stops[Math.floor(scaledPosition)][channel];
  const endValue = stops[Math.ceil(scaledPosition)][channel];
  return startValue + (endValue - startValue) * (scaledPosition % 1);
}

/** A raster image with one drawing primitive, the rounded box. */
export function createCanvas(canvasWidth: number, canvasHeight: number) {
  const data = Buffer.alloc(canvasWidth * canvasHeight * 4, 255);

  /** `gradient` is one or more "rrggbb" colours separated by spaces. */
  function fillBox([left, top, width, height]: Bounds, gradient: string, style: BoxStyle = {}) {
    const { radius = 0, blur = 1, opacity = 1, taper = 1, isGradientHorizontal = false } = style;
    const stops = gradient.split(' ').map(color => Buffer.from(color, 'hex'));
    const right = Math.min(canvasWidth, left + width + blur);
    const bottom = Math.min(canvasHeight, top + height + blur);
    for (let y = Math.max(0, top - blur); y < bottom; y++) {
      const halfWidth = (width / 2) * (1 + ((taper - 1) * (y - top)) / height);
      const offsetY = Math.abs(y + 0.5 - top - height / 2) - height / 2 + radius;
      for (let x = Math.max(0, left - blur); x < right; x++) {
        const offsetX = Math.abs(x + 0.5 - left - width / 2) - halfWidth + radius;
        const isInCorner = offsetX > 0 && offsetY > 0;
        const signedDistance =
          (isInCorner ? Math.hypot(offsetX, offsetY) : Math.max(offsetX, offsetY)) - radius;
        const coverage = opacity * Math.min(1, Math.max(0, 0.5 - signedDistance / blur));
        const position = isGradientHorizontal ? (x - left) / width : (y - top) / height;
        for (let channel = 0; channel < 3; channel++) {
          const index = (y * canvasWidth + x) * 4 + channel;
          data[index] += (interpolateGradient(stops, position, channel) - data[index]) * coverage;
        }
      }
    }
  }

  return {
    fillBox,
    encodeJpeg: () => encode({ data, width: canvasWidth, height: canvasHeight }, 80).data,
  };
}

export type Canvas = ReturnType<typeof createCanvas>;
