import { useEffect, useImperativeHandle, useRef, type PointerEvent } from 'react';
import type { Signature, SignaturePadProps } from '../../src/core/services/captureServices';
import { fillCanvasWhite } from './canvas';

type Strokes = Signature['strokes'];
type CanvasPointerEvent = PointerEvent<HTMLCanvasElement>;

const PIXEL_RATIO = 2;
const PEN_STYLE = { strokeStyle: '#2B1810', lineWidth: 2.5, lineCap: 'round', lineJoin: 'round' };

function drawStrokes(canvas: HTMLCanvasElement, strokes: Strokes): void {
  const context = Object.assign(fillCanvasWhite(canvas), PEN_STYLE);
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  for (const points of strokes) {
    context.moveTo(points[0].x, points[0].y);
    points.forEach(({ x, y }) => context.lineTo(x, y));
  }
  context.stroke();
}

export function CanvasSignaturePad({
  ref,
  accessibilityLabel,
  onDrawingChange,
}: SignaturePadProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const strokes = useRef<Strokes>([]);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) {
      return;
    }
    const observer = new ResizeObserver(() => {
      canvas.width = canvas.clientWidth * PIXEL_RATIO;
      canvas.height = canvas.clientHeight * PIXEL_RATIO;
      drawStrokes(canvas, strokes.current);
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, []);

  useImperativeHandle(ref, () => ({
    async readSignature() {
      if (!canvasRef.current || strokes.current.length === 0) {
        return null;
      }
      const [, pngBase64] = canvasRef.current.toDataURL('image/png').split(',');
      return { strokes: structuredClone(strokes.current), pngBase64 };
    },
    clearSignature() {
      strokes.current = [];
      if (canvasRef.current) {
        fillCanvasWhite(canvasRef.current);
      }
    },
  }));

  function extendStroke({ currentTarget: canvas, pointerId, nativeEvent }: CanvasPointerEvent) {
    if (canvas.hasPointerCapture(pointerId)) {
      strokes.current.at(-1)?.push({ x: nativeEvent.offsetX, y: nativeEvent.offsetY });
      drawStrokes(canvas, strokes.current);
    }
  }

  function beginStroke({ currentTarget: canvas, pointerId, nativeEvent }: CanvasPointerEvent) {
    canvas.setPointerCapture(pointerId);
    strokes.current.push([{ x: nativeEvent.offsetX, y: nativeEvent.offsetY }]);
    onDrawingChange(true);
  }

  return (
    <canvas
      ref={canvasRef}
      className="signature-canvas"
      role="img"
      aria-label={accessibilityLabel}
      onPointerDown={beginStroke}
      onPointerMove={extendStroke}
      onLostPointerCapture={() => onDrawingChange(false)}
    />
  );
}
