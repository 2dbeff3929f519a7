/**
 * The Admin SDK retries a transaction that lost a lock conflict, but not the emulator's wording of
 * that error. Tests import this file, and Node preloads it into the emulated functions.
 */
const { Firestore } = require('firebase-admin/firestore');

const { runTransaction } = Firestore.prototype;

/** @type {Firestore['runTransaction']} */
Firestore.prototype.runTransaction = async function (updateFunction, options) {
  try {
    return await runTransaction.call(this, updateFunction, options);
  } catch (error) {
    if (!String(error).includes('Transaction is invalid or closed')) {
      throw error;
    }
    return this.runTransaction(updateFunction, options);
  }
};
