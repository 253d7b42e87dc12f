/**
 * Moves the query parameter `name` into session storage and returns its value. The option then
 * survives a reload, and the app's router never sees it.
 */
function consumeParameter(name: string): string | null {
  const url = new URL(window.location.href);
  const value = url.searchParams.get(name);
  if (value !== null) {
    sessionStorage.setItem(name, value);
    url.searchParams.delete(name);
    window.history.replaceState(null, '', url);
  }
  return sessionStorage.getItem(name);
}

export function readPreviewOptions() {
  return {
    /** `?logins=off` hides the test logins. */
    hasLoginPicker: consumeParameter('logins') !== 'off',
    /** `?camera=denied` refuses the camera permission. */
    isCameraGranted: consumeParameter('camera') !== 'denied',
    /** `?capture=off` leaves the services of the office release, which creates no reports. */
    hasCapture: consumeParameter('capture') !== 'off',
  };
}
