export * from './administration';
export * from './billing';
export { reassignMachine } from './machines/reassignMachine';
export { handleMediaRequest } from './media/handleMediaRequest';
export { resolveReportFlag, voidReport } from './reports/reportProcessing';
export { verifyReport } from './reports/verifyReport';
export { getSubscriptionState } from './subscription/getSubscriptionState';
