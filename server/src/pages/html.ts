/** Markup that is already safe to send. Only `html` should make one. */
export class Html {
  constructor(readonly markup: string) {}
}

export type Content =
  Html | string | number | false | null | undefined | readonly Content[];

function render(content: Content): string {
  if (content instanceof Html) return content.markup;
  if (Array.isArray(content)) return content.map(render).join('');
  if (content === false || content === null || content === undefined) return '';
  return String(content).replace(/[&<>"']/g, c => `&#${c.charCodeAt(0)};`);
}

/** Escapes every value. Quote attributes, and check a URL's scheme yourself. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Html {
  return new Html(
    parts.reduce((all, part, at) => all + render(values[at - 1]) + part),
  );
}
