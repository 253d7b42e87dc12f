import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';
import { getUserMessage } from '../../errors/userMessage';
import type { SignaturePadHandle } from '../../services/captureServices';
import { SignaturePad } from './SignaturePad';

jest.mock('react-native-signature-canvas', () => () => null);
jest.useFakeTimers();

const STROKE = [
  { x: 1, y: 2 },
  { x: 30, y: 40 },
];
const EXPECTED_SIGNATURE = { strokes: [STROKE], pngBase64: 'iVBORw==' };

/** Answers the mounted canvas's commands as its web view does: asynchronously and in order. */
function connectFakeWebView() {
  const canvasProps = screen.UNSAFE_getByType(SignatureCanvas).props;
  let pointGroups: object[] = [];
  let isRunning = true;

  function postMessage(callbackName: string, data?: string): void {
    if (isRunning) {
      setTimeout(() => canvasProps[callbackName](data));
    }
  }

  canvasProps.ref.current = {
    getData: () => postMessage('onGetData', JSON.stringify(pointGroups)),
    readSignature: () =>
      pointGroups.length > 0
        ? postMessage('onOK', 'data:image/png;base64,iVBORw==')
        : postMessage('onEmpty'),
    clearSignature: () => (pointGroups = []),
    fromData: (restoredGroups: object[]) => (pointGroups = restoredGroups),
  };

  return {
    drawStroke() {
      pointGroups.push({ color: 'black', points: STROKE.map(point => ({ ...point, time: 1 })) });
      postMessage('onEnd');
    },
    terminateProcess() {
      isRunning = false;
      pointGroups = [];
    },
    restartProcess() {
      isRunning = true;
      canvasProps.onLoadEnd();
    },
  };
}

function renderPad() {
  const ref = createRef<SignaturePadHandle>();
  const onDrawingChange = jest.fn();
  render(
    <SignaturePad ref={ref} accessibilityLabel="Signature" onDrawingChange={onDrawingChange} />,
  );
  return { pad: ref.current, webView: connectFakeWebView(), onDrawingChange };
}

/** Delivers the web view's messages, then returns `result`. */
async function deliverMessages<Result>(result?: Result) {
  await jest.runAllTimersAsync();
  return result;
}

it('reads null from an empty canvas', async () => {
  const { pad } = renderPad();

  expect(await deliverMessages(pad?.readSignature())).toBeNull();
});

it('includes a stroke whose end has not been reported yet', async () => {
  const { pad, webView } = renderPad();

  webView.drawStroke();

  expect(await deliverMessages(pad?.readSignature())).toEqual(EXPECTED_SIGNATURE);
});

it('answers overlapping reads before and after a clear separately', async () => {
  const { pad, webView } = renderPad();
  webView.drawStroke();

  const firstRead = pad?.readSignature();
  pad?.clearSignature();
  const secondRead = pad?.readSignature();

  expect(await deliverMessages(Promise.all([firstRead, secondRead]))).toEqual([
    EXPECTED_SIGNATURE,
    null,
  ]);
});

it('answers a read from the restored strokes after the web view restarts', async () => {
  const { pad, webView } = renderPad();
  webView.drawStroke();
  await deliverMessages();

  webView.terminateProcess();
  const signature = pad?.readSignature();
  webView.restartProcess();

  expect(await deliverMessages(signature)).toEqual(EXPECTED_SIGNATURE);
});

it('does not restore strokes that were cleared during a restart', async () => {
  const { pad, webView } = renderPad();
  webView.drawStroke();
  await deliverMessages();

  webView.terminateProcess();
  pad?.clearSignature();
  webView.restartProcess();

  expect(await deliverMessages(pad?.readSignature())).toBeNull();
});

it('reports a web view that never answers as a signature problem', async () => {
  const { pad, webView } = renderPad();
  webView.terminateProcess();

  const message = await deliverMessages(pad?.readSignature().catch(getUserMessage));

  expect(message).toBe('The signature couldn’t be read. Please try again.');
});

it.each(['touchEnd', 'touchCancel'])('reports drawing from touchStart until %s', eventName => {
  const { onDrawingChange } = renderPad();

  fireEvent(screen.getByLabelText('Signature'), 'touchStart');
  fireEvent(screen.getByLabelText('Signature'), eventName);

  expect(onDrawingChange.mock.calls).toEqual([[true], [false]]);
});
