import { printAsync } from 'expo-print';
import type { PrintService } from '../print';

/** iOS rejects with this code when the user closes the dialog. */
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

export const nativePrint: PrintService = {
  printHtml: html =>
    printAsync({ html }).catch(error => {
      if (error.code !== CANCELLATION_CODE) {
        throw error;
      }
    }),
};
