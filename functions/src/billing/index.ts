export { createStatement } from './createStatement';
