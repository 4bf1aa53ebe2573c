import { formatInteger } from '../text/formatNumbers';
import { splitIntoChunks } from '../text/splitIntoChunks';
import { buildHtml, type Html, type HtmlContent } from './html';

const SEQUENCE_LINE_LENGTH = 80;
const SEQUENCE_GROUP_LENGTH = 10;

export interface Fact {
  label: string;
  value: string;
  isMonospace?: boolean;
}

export function renderSection(title: string, ...blocks: HtmlContent[]): Html {
  return buildHtml`<section><h2>${title}</h2>${blocks}</section>`;
}

/** Keeps `blocks` on one page. Use it only for content that is shorter than a page. */
export function renderUnbreakable(...blocks: HtmlContent[]): Html {
  return buildHtml`<div class="unbreakable">${blocks}</div>`;
}

/** Puts short sections side by side. */
export function renderColumns(...sections: HtmlContent[]): Html {
  return renderUnbreakable(buildHtml`<div class="columns">${sections}</div>`);
}

export function renderParagraph(text: string): Html {
  return buildHtml`<p>${text}</p>`;
}

/** Small print, such as a legend or a method note. */
export function renderCaption(content: HtmlContent): Html {
  return buildHtml`<p class="caption">${content}</p>`;
}

/** A boxed verdict or warning. */
export function renderCallout(title: string, detail?: string): Html {
  return buildHtml`<div class="callout"><strong>${title}</strong>${detail ?? null}</div>`;
}

/** A row of two to five headline figures. */
export function renderStats(stats: readonly Fact[]): Html {
  return buildHtml`<dl class="stats">${stats.map(renderFact)}</dl>`;
}

/** Labels and values, one pair on each line. */
export function renderFacts(facts: readonly Fact[]): Html {
  return buildHtml`<dl class="facts">${facts.map(renderFact)}</dl>`;
}

function renderFact({ label, value, isMonospace = false }: Fact): Html {
  return buildHtml`<div><dt>${label}</dt><dd>${isMonospace ? renderCode(value) : value}</dd></div>`;
}

/** Inline monospaced text, such as bases in a table cell. */
export function renderCode(text: string): Html {
  return buildHtml`<code>${text}</code>`;
}

export function renderTable(
  columns: readonly string[],
  rows: readonly (readonly HtmlContent[])[],
): Html {
  const headerCells = columns.map(column => buildHtml`<th>${column}</th>`);
  const bodyRows = rows.map(
    cells => buildHtml`<tr>${cells.map(cell => buildHtml`<td>${cell}</td>`)}</tr>`,
  );
  return buildHtml`<table><thead><tr>${headerCells}</tr></thead><tbody>${bodyRows}</tbody></table>`;
}

/** Numbered lines in groups of ten. `formatPosition` labels the base at a 0-based index. */
export function renderSequenceBlock(
  bases: string,
  formatPosition = (index: number) => formatInteger(index + 1),
): Html {
  const lines = splitIntoChunks(bases, SEQUENCE_LINE_LENGTH).map((lineBases, lineIndex) => {
    const position = formatPosition(lineIndex * SEQUENCE_LINE_LENGTH);
    const groups = splitIntoChunks(lineBases, SEQUENCE_GROUP_LENGTH).join(' ');
    return buildHtml`<div><span>${position}</span>${renderCode(groups)}</div>`;
  });
  return buildHtml`<div class="sequence">${lines}</div>`;
}

/** Monospaced text of up to 100 columns. A page breaks only at a blank line. */
export function renderPreformatted(text: string): Html {
  return buildHtml`${text.split('\n\n').map(block => buildHtml`<pre>${block}</pre>`)}`;
}

/** Scales an SVG with a `viewBox` to the page's width. The text in `svgMarkup` must be escaped. */
export function renderFigure(svgMarkup: string, caption?: string): Html {
  const captionElement = caption !== undefined && buildHtml`<figcaption>${caption}</figcaption>`;
  return buildHtml`<figure>${captionElement}${{ markup: svgMarkup }}</figure>`;
}
