// Metro selects QrScanner.android.tsx or QrScanner.ios.tsx; TypeScript resolves this file.
export { QrScanner } from './QrScanner.ios';
