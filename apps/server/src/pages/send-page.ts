import type { FastifyReply } from 'fastify';
import Mustache from 'mustache';

export interface FormField {
  name: string;
  label: string;
  type: 'email' | 'password';
  autocomplete: string;
  value?: string;
  error?: string;
}

export interface Page {
  title: string;
  paragraphs: string[];
  alert?: string;
  form?: { fields: FormField[]; submitLabel: string };
  link?: { href: string; label: string };
}

const TEMPLATE = `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>{{title}} · Wine Tasting Exam Coach</title>
<style>
  :root { color-scheme: light dark; --background: #fff; --text: #1e1a1b; --muted: #5e5659; --accent: #7a1f3d; --error: #b3261e; }
  @media (prefers-color-scheme: dark) {
    :root { --background: #141112; --text: #efe9e7; --muted: #b5abae; --accent: #eba0b6; --error: #ff9c8f; }
  }
  body { margin: 0; background: var(--background); color: var(--text); font: 1.0625rem/1.45 system-ui, sans-serif; }
  main { max-width: 26rem; margin: 0 auto; padding: 3rem 1.25rem; }
  h1 { margin: 0.25rem 0 1rem; font: 600 2rem/1.2 Georgia, serif; }
  label { display: block; margin: 1.25rem 0 0.375rem; font-weight: 600; }
  input, button { box-sizing: border-box; width: 100%; min-height: 3rem; padding: 0 0.75rem; border-radius: 0.375rem; font: inherit; }
  input { border: 1px solid var(--muted); background: none; color: inherit; }
  input[aria-invalid] { border: 2px solid var(--error); }
  button { margin-top: 1.75rem; border: 0; background: var(--accent); color: var(--background); font-weight: 600; cursor: pointer; }
  button:active { opacity: 0.8; }
  a { display: inline-block; margin-top: 0.75rem; padding: 0.75rem 0; color: var(--accent); }
  .product { margin: 0; color: var(--muted); }
  .error { margin: 0.375rem 0 0; color: var(--error); }
</style>
</head>
<body>
<main>
  <p class="product">Wine Tasting Exam Coach</p>
  <h1>{{title}}</h1>
  {{#paragraphs}}<p>{{.}}</p>{{/paragraphs}}
  {{#alert}}<p class="error" role="alert">{{.}}</p>{{/alert}}
  {{#form}}
  <form method="post">
    {{#fields}}
    <label for="{{name}}">{{label}}</label>
    <input id="{{name}}" name="{{name}}" type="{{type}}" autocomplete="{{autocomplete}}" value="{{value}}" required
      {{#error}}aria-invalid="true" aria-describedby="{{name}}-error"{{/error}}>
    {{#error}}<p class="error" id="{{name}}-error" role="alert">{{.}}</p>{{/error}}
    {{/fields}}
    <button>{{submitLabel}}</button>
  </form>
  {{/form}}
  {{#link}}<a href="{{href}}">{{label}}</a>{{/link}}
</main>
</body>
</html>`;

/** Mustache escapes every value, so text stays text. */
export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(Mustache.render(TEMPLATE, page));
}
