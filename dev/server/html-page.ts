/** Wraps `bodyHtml`, which the caller has escaped, in a plain page. */
export function renderHtmlPage(title: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Reagentry</title>
<style>
  body { max-width: 640px; margin: auto; padding: 20px; background: #f7f4ec; color: #14272a;
    font: 16px/1.45 system-ui, sans-serif }
  section { margin: 0 0 64px; padding: 20px; background: #fff; border: 1px solid #dfdacd;
    border-radius: 20px }
  h2 { margin: 0; font-size: 18px }
  img { max-width: 100% }
  p { white-space: pre-wrap; overflow-wrap: anywhere }
</style>
<h1>${title}</h1>${bodyHtml}
</html>`;
}
