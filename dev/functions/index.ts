import { createFunctions } from '../../functions/src/createFunctions';
import { FakeStore } from '../cloud/fakeStore';

const firestore = new URL(`http://${process.env.FIRESTORE_EMULATOR_HOST}`);

module.exports = createFunctions(new FakeStore(Number(firestore.port)));
