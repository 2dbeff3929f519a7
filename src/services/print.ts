export interface PrintService {
  /** Opens the system's print dialog. Also resolves when the user cancels. */
  printHtml(html: string): Promise<void>;
}
