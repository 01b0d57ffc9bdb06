import type {TextLine} from './textLayout';

type Attributes = Record<string, string | number | undefined>;

export const LOGO_ID = 'logo';

export function escapeMarkup(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function formatAttribute(value: string | number): string {
  return typeof value === 'number'
    ? String(Math.round(value * 10_000) / 10_000)
    : escapeMarkup(value);
}

/** Escapes `attributes` and omits undefined ones. `children` is markup and is not escaped. */
export function renderElement(
  name: string,
  attributes: Attributes,
  children: readonly string[] = [],
): string {
  let markup = `<${name}`;
  for (const [key, value] of Object.entries(attributes)) {
    if (value !== undefined) {
      markup += ` ${key}="${formatAttribute(value)}"`;
    }
  }
  return `${markup}>${children.join('')}</${name}>`;
}

export function renderText({text, x, y, fontSize, color, isBold, anchor}: TextLine): string {
  return renderElement(
    'text',
    {
      x,
      y,
      fill: color,
      'font-size': fontSize,
      'font-weight': isBold ? 'bold' : undefined,
      'text-anchor': anchor,
    },
    [escapeMarkup(text)],
  );
}

/** Makes (`x`, `y`) the origin of `children`. */
export function renderGroup(x: number, y: number, children: readonly string[]): string {
  const transform = `translate(${formatAttribute(x)} ${formatAttribute(y)})`;
  return renderElement('g', {transform}, children);
}

/** Draws the document's embedded logo inside a square. */
export function renderLogo({x, y, size}: {x: number; y: number; size: number}): string {
  return renderElement('use', {href: `#${LOGO_ID}`, x, y, width: size, height: size});
}
