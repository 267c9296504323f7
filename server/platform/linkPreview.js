import escapeHtml from 'escape-html';

const APP_ICON = '/app/icon-512.png';

const meta = (attribute, name, content) =>
  `<meta ${attribute}="${name}" content="${escapeHtml(content)}" />`;

/**
 * The app's `page` with the Open Graph tags of a preview, which is `{ title,
 * description, imagePath, isListed }`. `url` is the page's own, as a URL.
 */
export function withPreview(page, url, preview) {
  const { title, description, imagePath, isListed } = preview;
  const graph = {
    type: 'website',
    site_name: 'Foyer',
    title,
    description,
    url: url.href,
    image: new URL(imagePath ?? APP_ICON, url).href,
  };
  const tags = [
    `<title>${escapeHtml(title)}</title>`,
    ...Object.entries(graph).map(([name, content]) =>
      meta('property', `og:${name}`, content),
    ),
    meta('name', 'description', description),
    meta('name', 'twitter:card', imagePath ? 'summary_large_image' : 'summary'),
    isListed && !url.search ? '' : meta('name', 'robots', 'noindex'),
  ];
  // A function, since a replacement text would have its `$&` filled in.
  return page.replace(/<title>.*?<\/title>/, () => tags.join('\n'));
}
