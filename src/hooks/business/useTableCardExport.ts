import { escape } from 'es-toolkit';
import { useRef } from 'react';
import type { View } from 'react-native';
import type { Venue } from '../../../domain/venues/types';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../useAction';

const PRINTED_WIDTH_MM = 95;

function buildPrintHtml(imageUri: string, title: string): string {
  return `<!doctype html>
<meta charset="utf-8">
<title>${escape(title)}</title>
<img src="${escape(imageUri)}" style="display: block; width: ${PRINTED_WIDTH_MM}mm; margin: 20mm auto">`;
}

/** Prints or shares an image of the `TableCard` that holds `cardRef`. */
export function useTableCardExport(venue: Venue) {
  const { viewCapture, print, share } = useServices();
  const cardRef = useRef<View>(null);

  const printAction = useAction(async () =>
    print.printHtml(
      buildPrintHtml(await viewCapture.captureView(cardRef), venue.name),
    ),
  );
  const shareAction = useAction(async () =>
    share.shareImage({ uri: await viewCapture.captureView(cardRef) }),
  );

  return { cardRef, printAction, shareAction };
}
