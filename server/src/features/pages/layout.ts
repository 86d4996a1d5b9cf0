import formBody from "@fastify/formbody";
import { publicPages } from "@meetup/contract";
import type { FastifyInstance, FastifyReply } from "fastify";
import { html, type Html } from "./html";

const STYLE = html`<style>
  body { margin: 0 auto; max-width: 40rem; padding: 16px; font: 1rem/1.45 system-ui, sans-serif; color: #111827; overflow-wrap: break-word; }
  h1 { font-size: 1.5rem; } h2 { font-size: 1.25rem; margin: 1.5rem 0 0.5rem; }
  a { color: #1d4ed8; } li { margin: 0.4rem 0; } ul { padding-left: 1.25rem; }
  dt { font-weight: 700; margin-top: 0.75rem; } dd { margin: 0; }
  label { display: block; font-weight: 600; margin: 12px 0 4px; }
  input, button { box-sizing: border-box; width: 100%; min-height: 48px; padding: 0 12px; border-radius: 8px; font: inherit; }
  input { border: 1px solid #6b7280; }
  button { margin-top: 16px; border: 0; background: #2563eb; color: #fff; font-weight: 600; cursor: pointer; }
  button.danger { background: #dc2626; } button:active { opacity: 0.7; }
  [role="alert"] { color: #dc2626; margin: 4px 0; }
  nav { display: flex; flex-wrap: wrap; gap: 0 16px; margin-top: 32px; border-top: 1px solid #e5e7eb; font-size: 0.875rem; }
  nav a, header a { display: inline-block; padding: 12px 0; } header a { font-weight: 700; text-decoration: none; }
</style>`; // prettier-ignore

/** Sends a whole web page. The content policy allows no script in it. `head` adds tags and styles. */
export function sendPage(reply: FastifyReply, title: string, body: Html, head?: Html): FastifyReply {
  const { serviceName } = reply.server;
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${serviceName}</title>
        ${STYLE} ${head}
      </head>
      <body>
        <header><a href="/app/">${serviceName}</a></header>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
        <nav>${Object.values(publicPages).map((link) => html`<a href="${link.path}">${link.title}</a>`)}</nav>
      </body>
    </html>`;
  return reply.type("text/html; charset=utf-8").send(page.markup);
}

/** Adds routes that take web forms. The API's own routes still refuse them. */
export async function addFormRoutes(app: FastifyInstance, addRoutes: (scope: FastifyInstance) => void): Promise<void> {
  await app.register(async (scope) => {
    await scope.register(formBody);
    addRoutes(scope);
  });
}
