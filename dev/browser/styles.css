@import '../../web/styles.css';

.test-logins {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 4px 12px;
  padding: 8px 16px;
  border-top: 1px solid var(--divider);
  background: var(--card);
  color: var(--secondary-text);
  font:
    13px 'PlusJakartaSans-SemiBold',
    sans-serif;
}

.test-logins select {
  width: 200px;
  height: 32px;
  padding: 0 8px;
  border: 1px solid var(--divider);
  border-radius: 6px;
  background: var(--page);
  color: var(--text);
  font: inherit;
}

.signature-canvas,
.camera-preview,
.camera-preview img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.signature-canvas {
  background: #ffffff;
  cursor: crosshair;
  touch-action: none;
}

.camera-preview {
  display: grid;
  place-items: center;
  overflow: hidden;
  background: #1c130e radial-gradient(circle, #574337, #1c130e);
}

.camera-preview[data-torch='true'] {
  filter: brightness(1.3);
}

.camera-preview img {
  object-fit: cover;
}

.scanned-label {
  display: flex;
  padding: 20px;
  background: #ffffff;
  rotate: -4deg;
  translate: 0 -16px;
}

.scan-control {
  position: absolute;
  top: 12px;
  left: 12px;
  display: flex;
  height: 32px;
  border: 1px solid #6b5b52;
  border-radius: 6px;
  background: #251b15;
}

.scan-control:focus-within {
  border-color: #fe932c;
}

.scan-control :is(input, button) {
  padding: 0 10px;
  border: 0;
  background: none;
  color: #f7efe8;
  font:
    12px 'PlusJakartaSans-SemiBold',
    sans-serif;
}

.scan-control input {
  width: 72px;
}

.scan-control input::placeholder {
  color: #c4b3a6;
}

.scan-control button {
  border-left: 1px solid #6b5b52;
  color: #f0a46e;
  cursor: pointer;
}

.scan-control button:disabled {
  opacity: 0.5;
  cursor: default;
}
