import { syncFunctions } from '../../functions/src/sync';

module.exports = syncFunctions();
