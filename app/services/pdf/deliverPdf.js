import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { PAGE_CSS, PAPER, REPORT_CSS } from './reportStyles';

/** Prints a report to an A4 file called `{title}.pdf`, and opens the share sheet on it. */
export async function deliverPdf({ title, html }) {
  const { width, height, margin } = PAPER;
  const css = Platform.OS === 'ios' ? REPORT_CSS : PAGE_CSS + REPORT_CSS;
  const { uri } = await printToFileAsync({
    html: html.replace('</head>', `<style>${css}</style></head>`),
    width,
    height,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    textZoom: 100,
  });
  // The file stays in the cache, since the app that it is shared with may read it later.
  const named = new File(Paths.cache, `${title}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: named.name });
}
