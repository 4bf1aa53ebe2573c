export const PAGE_MARGIN_MM = 15;

/**
 * Widths are relative, because iOS and Android print at different CSS pixel sizes. The fonts are
 * the system's, because the printing web view cannot load the app's.
 */
export const REPORT_STYLES = `
@page { size: A4; margin: ${PAGE_MARGIN_MM}mm; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body {
  color: #1B1F27;
  font: 12px/1.45 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  overflow-wrap: anywhere;
}
code, pre, .sequence {
  font: 10.5px/1.55 Menlo, "Droid Sans Mono", "DejaVu Sans Mono", monospace;
}
dt, th, figcaption, footer, .caption, .masthead, .subtitle, .sequence span { color: #5E6678; }
h2, p, figure, tr, pre, footer, dl > div, .callout, .sequence > div, .unbreakable {
  break-inside: avoid;
  page-break-inside: avoid;
}

header { margin-bottom: 14px; }
.masthead {
  display: flex;
  justify-content: space-between;
  padding-bottom: 6px;
  border-bottom: 2px solid #4F46E5;
}
.masthead strong { color: #4F46E5; }
h1 { margin-top: 12px; font-size: 22px; line-height: 1.25; }
h2 { margin: 18px 0 6px; font-size: 14px; break-after: avoid; }
/* WebKit ignores break-after. This moves a heading that has too little room below it. */
h2::after { content: ""; display: block; height: 48px; margin-bottom: -48px; }
p, figure, table, dl, .callout { margin-bottom: 6px; }
figcaption { padding-top: 6px; }
.caption, figcaption, footer { font-size: 10.5px; }
footer { margin-top: 18px; padding-top: 6px; border-top: 1px solid #E2E5EE; }

.columns { display: flex; gap: 24px; }
.columns > section { flex: 1; }
.callout { padding: 8px 12px; border: 1px solid #1B1F27; border-radius: 8px; }
.callout strong { display: block; }
.stats { display: flex; padding: 8px 12px; border: 1px solid #E2E5EE; border-radius: 8px; }
.stats > div { flex: auto; display: flex; flex-direction: column-reverse; }
.stats dd { font-size: 17px; font-weight: 600; }
.facts > div { display: flex; padding: 2px 0; border-bottom: 1px solid #E2E5EE; }
.facts dt { flex: 0 0 120px; padding-right: 8px; }

table { width: 100%; border-collapse: collapse; }
th, td { padding: 2px 12px 2px 0; border-bottom: 1px solid #E2E5EE; vertical-align: baseline; }
th { font-size: 10.5px; font-weight: 500; text-align: left; white-space: nowrap; }
pre { margin-bottom: 14px; white-space: pre-wrap; }
figure svg { display: block; width: 100%; height: auto; }
.sequence span { display: inline-block; width: 10ch; padding-right: 2ch; text-align: right; }
`;

/** Prints `title` and the page number below each page. WebKit, and so iOS, ignores these rules. */
export function buildPageFooterStyles(title: string): string {
  const textStyle = 'color: #5E6678; font: 9px sans-serif;';
  return `@page {
  @bottom-left { content: "${escapeCssString(title)}"; ${textStyle} }
  @bottom-right { content: counter(page) " / " counter(pages); white-space: nowrap; ${textStyle} }
}`;
}

/** Writes each character as a hexadecimal escape, which cannot end the string or the element. */
function escapeCssString(text: string): string {
  return Array.from(text, character => `\\${character.codePointAt(0)?.toString(16)}`).join('');
}
