/** Resets `canvas` to opaque white and returns its context. */
export function fillCanvasWhite(canvas: HTMLCanvasElement): CanvasRenderingContext2D {
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('canvas.getContext("2d") returned null');
  }
  context.reset();
  context.fillStyle = '#FFFFFF';
  context.fillRect(0, 0, canvas.width, canvas.height);
  return context;
}
