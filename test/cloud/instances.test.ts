import { backupFunctions } from '../../functions/src/backup';
import { planFunctions } from '../../functions/src/plans';
import { syncFunctions } from '../../functions/src/sync';

test.each(
  Object.entries({
    ...backupFunctions({}),
    ...planFunctions(),
    ...syncFunctions(),
  }),
)('%s is deployed with a cap on its instances', (_, callable) => {
  expect(callable.__endpoint.maxInstances).toBe(10);
});
