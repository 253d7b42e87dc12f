import { PNG } from 'pngjs';
import { createRandom, type Random } from '../random';

type Point = [x: number, y: number];

const WIDTH = 600;
const HEIGHT = 200;
const BASELINE_Y = 128;
const INK_COLOR = [0x2b, 0x18, 0x10];
const SAMPLES_PER_SEGMENT = 80;

/** Pen positions as "x,y" pairs, in heights of a lower-case letter above the baseline. */
const LETTER_SHAPES: [letters: RegExp, points: string][] = [
  [/[AÄ]/, '0,-.1 .7,1.6 1.2,3 1.4,1.4 1.6,0 1.2,.8 .3,1.1 1.5,1'],
  [/[BDPR]/, '.5,2.7 .3,-.2 .3,1.8 .9,3 1.7,2.4 .6,1.4 1.3,.8 1.6,0'],
  [/[CEGOQ]/, '1.5,2.2 1.2,3 .3,2.2 0,.7 .6,-.1 1.5,.8 1.2,1.3 1.6,.3'],
  [/[MNHK]/, '0,-.1 .4,1.8 .7,2.9 1,.7 1.5,1.8 1.9,2.9 2,1 2.2,0'],
  [/[UVWY]/, '-.2,2.5 .2,2.9 .3,0 1,1.9 1.4,0 2.1,2 2.1,3 1.9,1.4'],
  [/[A-Z]/, '0,.9 1.2,2.1 1.3,3 .7,2.5 .9,.6 .3,-.2 -.1,.2 1.3,.1'],
  [/[bdfhklt]/, '.1,.1 .6,1.3 .6,2.3 .3,1.7 .4,.1'],
  [/[gjpqyz]/, '.5,.9 .1,.5 .3,.1 .7,.8 .6,-1.1 .2,-1.2 .7,0'],
  [/[aoc]/, '.6,.9 .2,.7 .2,.1 .7,.8 .8,.1'],
  [/[mnuvw]/, '.2,.8 .35,0 .75,.8 .95,0'],
  [/e/, '.1,.2 .55,.7 .35,.95 .2,.4 .5,0'],
  [/./, '.3,.9 .45,.05'],
];

function getLetterPoints(letter: string): Point[] {
  const points = LETTER_SHAPES.find(([letters]) => letters.test(letter))?.[1] ?? '';
  return points.split(' ').map(pair => pair.split(',').map(Number) as Point);
}

/** Returns one pen stroke for each word of `name`, in pixels. */
function layOutStrokes(name: string, random: Random): Point[][] {
  const slant = random.nextFloat(0.15, 0.5);
  const rise = random.nextFloat(0, 0.05);
  let cursorX = 0;
  const strokes = name.split(' ').map(word => {
    const points = [...word].flatMap(letter => {
      const letterHeight = random.nextFloat(0.8, 1.1);
      const letterPoints = getLetterPoints(letter).map(([x, y]): Point => [
        cursorX + x + random.nextFloat(-0.06, 0.06),
        y * letterHeight,
      ]);
      cursorX = letterPoints[letterPoints.length - 1][0] + random.nextFloat(0.15, 0.35);
      return letterPoints;
    });
    cursorX += 1.4;
    return [...points, [cursorX - 0.7, 0.5] as Point];
  });
  cursorX += random.nextFloat(1, 3);
  strokes[strokes.length - 1].push([cursorX, 0.7]);

  const scaleX = Math.min(34, (WIDTH - 90) / cursorX);
  const scaleY = 28;
  const left = (WIDTH - cursorX * scaleX) / 2;
  return strokes.map(stroke =>
    stroke.map(([x, y]) => [left + (x + y * slant) * scaleX, BASELINE_Y - (y + x * rise) * scaleY]),
  );
}

/** Evaluates the Catmull-Rom spline between the second and the third of four `values`. */
function interpolateSpline([a, b, c, d]: number[], t: number): number {
  return b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
}

function drawDot(image: PNG, [centerX, centerY]: Point, radius: number): void {
  for (let y = Math.floor(centerY - radius); y <= centerY + radius + 1; y++) {
    for (let x = Math.floor(centerX - radius); x <= centerX + radius + 1; x++) {
      const distance = Math.sqrt((x - centerX) ** 2 + (y - centerY) ** 2);
      const alpha = Math.min(1, radius + 0.5 - distance) * 255;
      const alphaIndex = (y * WIDTH + x) * 4 + 3;
      image.data[alphaIndex] = Math.max(image.data[alphaIndex], alpha);
    }
  }
}

/** Draws `name` in cursive on a transparent background, as the signature pad does. */
export function drawSignaturePng(name: string): Buffer {
  const image = new PNG({ width: WIDTH, height: HEIGHT });
  image.data.fill(Buffer.from([...INK_COLOR, 0]));
  const random = createRandom(name);
  const penRadius = random.nextFloat(1.4, 1.9);
  for (const stroke of layOutStrokes(name, random)) {
    const points = [stroke[0], ...stroke, stroke[stroke.length - 1]];
    for (let index = 0; index + 4 <= points.length; index++) {
      const controlPoints = points.slice(index, index + 4);
      const xValues = controlPoints.map(([x]) => x);
      const yValues = controlPoints.map(([, y]) => y);
      for (let t = 0; t < 1; t += 1 / SAMPLES_PER_SEGMENT) {
        drawDot(image, [interpolateSpline(xValues, t), interpolateSpline(yValues, t)], penRadius);
      }
    }
  }
  return PNG.sync.write(image, { filterType: 1 });
}
