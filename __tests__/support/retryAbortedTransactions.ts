import { firestore } from '../../functions/src/shared/admin';

const runTransaction = firestore.runTransaction.bind(firestore);

// The Admin SDK retries a transaction that lost a lock conflict, but not the emulator's wording of that error.
firestore.runTransaction = async (updateFunction, options) => {
  try {
    return await runTransaction(updateFunction, options);
  } catch (error) {
    if (!String(error).includes('Transaction is invalid or closed')) {
      throw error;
    }
    return firestore.runTransaction(updateFunction, options);
  }
};
