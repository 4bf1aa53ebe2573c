import { formatDateTime } from '../text/formatDates';
import { RESEARCH_USE_NOTICE } from '../text/researchNotice';
import { buildHtml, type HtmlContent } from './html';
import { buildPageFooterStyles, REPORT_STYLES } from './reportStyles';

interface Report {
  /** Such as "Trace report". */
  kind: string;
  /** The record's name. */
  title: string;
  subtitle?: string;
  /** Unix time in milliseconds. */
  exportedAt: number;
  blocks: readonly HtmlContent[];
}

/** Returns a static, self-contained document for the PDF printer, ending in the research notice. */
export function renderReport({ kind, title, subtitle, exportedAt, blocks }: Report): string {
  return buildHtml`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${{ markup: REPORT_STYLES + buildPageFooterStyles(title) }}</style>
</head>
<body>
<header>
<div class="masthead">
<span><strong>Dyeline</strong> · ${kind}</span><span>${formatDateTime(exportedAt)}</span>
</div>
<h1>${title}</h1>
${subtitle !== undefined && buildHtml`<p class="subtitle">${subtitle}</p>`}
</header>
${blocks}
<footer>${RESEARCH_USE_NOTICE}</footer>
</body>
</html>
`.markup;
}
