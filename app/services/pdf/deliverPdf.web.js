import { PAGE_CSS, REPORT_CSS } from './reportStyles';

/** Some browsers return from print() before they have read the frame, so it stays until the next export. */
let frame;

/** Opens the browser's print dialog on a report, where it can be saved as `{title}.pdf`. */
export async function deliverPdf({ title, html }) {
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), { title: 'Pre-start report', srcdoc: html, inert: true });
  Object.assign(frame.style, { position: 'fixed', width: 0, height: 0, border: 0 });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  // The frame inherits the page's content security policy, which has no say over a constructed sheet.
  const page = frame.contentWindow;
  const sheet = new page.CSSStyleSheet();
  sheet.replaceSync(PAGE_CSS + REPORT_CSS);
  page.document.adoptedStyleSheets = [sheet];

  // Browsers name the file after the top page, not the frame.
  const appTitle = document.title;
  document.title = title;
  page.print();
  document.title = appTitle;
}
