import { API_ERRORS, LIMITS } from '@reagentry/domain';

// The pages hold no user input: the form posts back to its own URL, which carries the token.

const STYLES = `
  :root { color-scheme: light dark; --background: #f7f4ec; --surface: #fff; --border: #dfdacd;
    --text: #14272a; --muted: #536567; --primary: #0b6470; --on-primary: #fff; --danger: #a82219 }
  @media (prefers-color-scheme: dark) {
    :root { --background: #0c1719; --surface: #152427; --border: #293c40; --text: #eef3f0;
      --muted: #9fb3b3; --primary: #5cc8d2; --on-primary: #0c1719; --danger: #f7a59c }
  }
  * { box-sizing: border-box }
  body { margin: 0; padding: 12vh 20px 20px; background: var(--background); color: var(--text);
    font: 16px/1.45 system-ui, sans-serif }
  main { max-width: 400px; margin: auto; padding: 28px 20px; background: var(--surface);
    border: 1px solid var(--border); border-radius: 20px }
  header { color: var(--primary); font-weight: 700 }
  h1 { margin: 4px 0 8px; font-size: 26px; line-height: 1.2 }
  p { margin: 0; color: var(--muted) }
  p[role=alert] { margin-top: 12px; color: var(--danger) }
  label { display: block; margin-top: 16px; font-size: 14px; font-weight: 600 }
  input, button { width: 100%; min-height: 52px; padding: 0 16px; font: inherit; font-size: 16px }
  input { margin-top: 6px; border: 1px solid var(--muted); border-radius: 14px;
    background: var(--background); color: inherit }
  input:focus { outline: 2px solid var(--primary); outline-offset: -1px }
  button { margin-top: 24px; border: 0; border-radius: 26px; background: var(--primary);
    color: var(--on-primary); font-weight: 700; cursor: pointer }`;

function renderPage(title: string, content: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Reagentry</title>
<style>${STYLES}</style>
<main><header>Reagentry</header><h1>${title}</h1>${content}</main>
</html>`;
}

const FORM_ERRORS = {
  length: `Use ${LIMITS.minPasswordLength} to ${LIMITS.maxPasswordLength} characters.`,
  mismatch: 'The two passwords do not match.',
};

export function renderFormPage(error?: keyof typeof FORM_ERRORS): string {
  const attributes = `type="password" autocomplete="new-password" required
    minlength="${LIMITS.minPasswordLength}"`;
  return renderPage(
    'Choose a password',
    `<p>Use at least ${LIMITS.minPasswordLength} characters.</p>
    <form method="post">
      <label>New password<input name="password" ${attributes} autofocus></label>
      <label>Repeat password<input name="confirmation" ${attributes}></label>
      ${error ? `<p role="alert">${FORM_ERRORS[error]}</p>` : ''}
      <button>Set password</button>
    </form>`,
  );
}

export const SUCCESS_PAGE = renderPage(
  'Password set',
  '<p>Open the Reagentry app and sign in with your email and your new password.</p>',
);

export const INVALID_LINK_PAGE = renderPage(
  'Ask for a new link',
  `<p>${API_ERRORS.invalid_link.message} Tap “Forgot password” in the app to get another.</p>`,
);
