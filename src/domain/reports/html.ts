import escapeHtml from 'escape-html';

/** Markup in which all text is escaped. A plain string is never treated as markup. */
export interface Html {
  readonly markup: string;
}

/** Null and false render as nothing, which allows `condition && block`. */
export type HtmlContent = Html | string | number | null | false | readonly HtmlContent[];

/** A template tag that escapes each interpolated string. */
export function buildHtml(literals: TemplateStringsArray, ...contents: HtmlContent[]): Html {
  let markup = literals[0];
  contents.forEach((content, index) => {
    markup += serializeContent(content) + literals[index + 1];
  });
  return { markup };
}

function serializeContent(content: HtmlContent): string {
  if (content === null || content === false) return '';
  if (typeof content !== 'object') return escapeHtml(String(content));
  return 'markup' in content ? content.markup : content.map(serializeContent).join('');
}
