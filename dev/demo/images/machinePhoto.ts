import { createRandom, type Random } from '../random';
import { createCanvas, type Canvas } from './canvas';

const WIDTH = 960;
const HEIGHT = 720;
const COUNTERTOP_Y = 560;
const STEEL = '7d8287 e9ecee b4b9bd d9dcdf 6f7479';
const PORCELAIN = 'd9d3cb ffffff f4f0ea bdb5ab';
const HORIZONTAL = { isGradientHorizontal: true };

const SCENES = [
  {
    tile: 'efe6d8 e2d5c2',
    countertop: 'a8744a 7b4f2e',
    housing: '17181a 3a3c40 1f2023',
    left: 170,
  },
  { tile: '5f8578 4d7166', countertop: 'e4e0da b9b3aa', housing: STEEL, left: 400 },
  {
    tile: 'b8694a a3573b',
    countertop: '45403d 262322',
    housing: 'd5d2cc faf8f4 c6c2bb',
    left: 130,
  },
  {
    tile: '44566b 364659',
    countertop: 'cfa877 a67e4f',
    housing: '6d1616 b22d28 7c1b19',
    left: 430,
  },
  { tile: 'e6eaec d2d8dc', countertop: '5b4334 3a2a20', housing: STEEL, left: 150 },
];

export const PHOTO_SCENE_COUNT = SCENES.length;

type Scene = (typeof SCENES)[number];

function drawRoom({ fillBox }: Canvas, { tile, countertop }: Scene, random: Random): void {
  fillBox([0, 0, WIDTH, HEIGHT], 'cfc8bf');
  for (let top = 0; top < COUNTERTOP_Y; top += 56) {
    for (let left = top % 112 ? -60 : 0; left < WIDTH; left += 120) {
      fillBox([left, top, 117, 53], tile, { radius: 4, blur: 3, opacity: random.nextFloat(0.85) });
    }
  }
  fillBox([80, -260, 800, 520], 'fff4de', { radius: 260, blur: 320, opacity: 0.35 });
  fillBox([0, COUNTERTOP_Y, WIDTH, 130], countertop);
  fillBox([0, COUNTERTOP_Y + 130, WIDTH, 30], '2c211b 17110e');
}

function drawHopper({ fillBox }: Canvas, left: number, random: Random): void {
  fillBox([left, 46, 140, 96], 'aab2b5 6f777a', { radius: 10, taper: 0.85, opacity: 0.55 });
  fillBox([left + 7, 82, 126, 58], '2e190e', { radius: 8, taper: 0.9 });
  for (let beanIndex = 0; beanIndex < 90; beanIndex++) {
    const beanLeft = left + random.nextInteger(12, 114);
    fillBox([beanLeft, random.nextInteger(74, 130), 14, 10], '8a5630 3a1f10', { radius: 5 });
  }
  fillBox([left + 18, 52, 10, 80], 'ffffff', { blur: 8, opacity: 0.4 });
  fillBox([left - 4, 36, 148, 16], '3a3a3c 141415', { radius: 6 });
}

function drawCup({ fillBox }: Canvas, left: number, top: number): void {
  fillBox([left - 4, top + 62, 104, 16], '000000', { radius: 8, blur: 14, opacity: 0.35 });
  fillBox([left, top, 88, 70], PORCELAIN, { radius: 12, taper: 0.68, ...HORIZONTAL });
  fillBox([left + 6, top + 2, 76, 10], 'a86a34 d9a566', { radius: 5 });
}

function drawMachine(canvas: Canvas, { housing, left }: Scene, random: Random): void {
  const { fillBox } = canvas;
  fillBox([left + 10, 150, 410, 490], '000000', { radius: 40, blur: 70, opacity: 0.5 });
  drawHopper(canvas, left + 40, random);
  drawHopper(canvas, left + 200, random);
  fillBox([left, 136, 380, 490], housing, { radius: 22, ...HORIZONTAL });

  // The touch screen with eight drink buttons.
  fillBox([left + 36, 162, 308, 172], '08090a', { radius: 12 });
  fillBox([left + 48, 174, 284, 148], '2a3c4d 141f29', { radius: 4 });
  for (let buttonIndex = 0; buttonIndex < 8; buttonIndex++) {
    const buttonLeft = left + 68 + (buttonIndex % 4) * 68;
    const buttonTop = buttonIndex < 4 ? 190 : 256;
    const drink = random.pickItem(['f6ead6 b9783f 4a2814', 'd9a566 3a1f10', 'fffaf0 e2c29a']);
    fillBox([buttonLeft, buttonTop, 40, 36], drink, { radius: 6, taper: 0.7 });
    fillBox([buttonLeft, buttonTop + 44, 40, 4], 'c9d6e2', { radius: 2, opacity: 0.7 });
  }

  // The dispensing bay with its lamp, spout and drip tray.
  fillBox([left + 50, 356, 280, 226], '050506 2b2c2f', { radius: 12 });
  fillBox([left + 110, 420, 160, 150], 'ffd9a0', { radius: 70, blur: 90, opacity: 0.35 });
  for (const nozzleLeft of [left + 170, left + 198]) {
    fillBox([nozzleLeft + 4, 450, 4, 64], '5a3016 b9783f');
    fillBox([nozzleLeft, 430, 12, 26], STEEL, { radius: 3, ...HORIZONTAL });
  }
  fillBox([left + 140, 350, 100, 88], STEEL, { radius: 10, ...HORIZONTAL });
  fillBox([left + 24, 576, 332, 58], STEEL, { radius: 8, ...HORIZONTAL });
  for (let slotLeft = left + 44; slotLeft < left + 336; slotLeft += 15) {
    fillBox([slotLeft, 582, 6, 16], '26282a', { radius: 3 });
  }
  drawCup(canvas, left + 146, 510);
}

function drawSupplies(canvas: Canvas, left: number): void {
  const { fillBox } = canvas;
  fillBox([left + 10, 420, 150, 200], '000000', { radius: 20, blur: 44, opacity: 0.4 });
  fillBox([left, 396, 124, 214], 'a37b4d d3ad7a 966f43', { radius: 8, taper: 1.01, ...HORIZONTAL });
  fillBox([left - 2, 384, 128, 22], 'b88f5d 7f5c35', { radius: 4 });
  fillBox([left + 20, 460, 84, 108], 'f7efe8', { radius: 4 });
  fillBox([left + 42, 474, 40, 40], 'c5652e', { radius: 20 });
  fillBox([left + 32, 528, 60, 7], '2b1810', { radius: 3 });
  fillBox([left + 42, 544, 40, 5], '6b5b52', { radius: 2 });
  drawCup(canvas, left + 140, 570);
}

/** Draws a coffee machine on a countertop. `sceneIndex` is below PHOTO_SCENE_COUNT. */
export function drawMachinePhotoJpeg(sceneIndex: number): Buffer {
  const scene = SCENES[sceneIndex];
  const random = createRandom(`photo/${sceneIndex}`);
  const canvas = createCanvas(WIDTH, HEIGHT);
  drawRoom(canvas, scene, random);
  drawMachine(canvas, scene, random);
  drawSupplies(canvas, scene.left < WIDTH / 3 ? 640 : 90);
  return canvas.encodeJpeg();
}
