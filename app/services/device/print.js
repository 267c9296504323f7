import { printAsync } from 'expo-print';

/** Opens the system's print dialog for a `printDocument`. */
export async function printPage(html) {
  try {
    await printAsync({ html });
  } catch (error) {
    // This is how iOS reports a dialog that was closed without printing.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
