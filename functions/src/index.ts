import { createFunctions } from './createFunctions';

// To sell Premium, hand in the store's ReceiptVerifier here: see docs/cloud.md.
module.exports = createFunctions();
