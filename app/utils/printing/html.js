import escapeHtml from 'escape-html';
import { create } from 'qrcode/lib/core/qrcode';
import { render } from 'qrcode/lib/renderer/svg-tag';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function markupOf(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(markupOf).join('');
  return value === false ? '' : escapeHtml(value ?? '');
}

/** A template tag that escapes each value, unless it was made by this tag. */
export const html = (parts, ...values) =>
  new Markup(parts.map((part, at) => part + markupOf(values[at])).join(''));

/** A QR with its quiet zone, as wide as the element around it. */
export const qrSvg = text => new Markup(render(create(text)));

const BASE_CSS = `
  @page { margin: 10mm }
  * { box-sizing: border-box; margin: 0 }
  main { color: #000; font: 11pt/1.3 system-ui, sans-serif; overflow-wrap: anywhere }
  svg { display: block }`;

/** A page for `printPage`. `body` stands in a `main` element. */
export const printDocument = ({ title, css = '', body }) =>
  `<!doctype html><meta charset="utf-8"><title>${escapeHtml(title)}</title>
  <style>${BASE_CSS}${css}</style><main>${markupOf(body)}</main>`;
