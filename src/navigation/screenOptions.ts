export const MODAL_OPTIONS = { animation: 'slide_from_bottom' } as const;
