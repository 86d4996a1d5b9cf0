import { DELETION_WORD, deletionWord, emailAddress, errorStatus, publicPages, signInCode } from "@meetup/contract";
import type { FastifyInstance, FastifyReply } from "fastify";
import * as z from "zod";
import { sql } from "../../infrastructure/database";
import { parseInput, Refusal } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { mailCode, redeemCode } from "../auth";
import { html, sendPage, type Html } from "../pages";
import { deleteAccount } from "./deleteAccount";

const { path, title } = publicPages.deleteAccount;
const CONFIRM_PATH = `${path}/confirm`;

const anyText = z.string().catch("");
const typedForm = z.object({ email: anyText, code: anyText, word: anyText }).catch({ email: "", code: "", word: "" });
type TypedForm = z.infer<typeof typedForm>;

function alert(problem?: string): Html {
  return problem ? html`<p role="alert">${problem}</p>` : html``;
}

function addressForm({ email }: TypedForm, problem?: string): Html {
  return html`<p>
      This removes your profile, photos, events, likes and matches for good. It also works for a suspended account.
      <a href="${publicPages.privacy.path}">See what is kept</a>.
    </p>
    <form method="post" action="${path}">
      <label for="email">E-mail address</label>
      <input id="email" name="email" type="email" autocomplete="email" required value="${email}" />
      ${alert(problem)}
      <button>Send me a code</button>
    </form>`;
}

function codeForm({ email, code, word }: TypedForm, problem?: string): Html {
  return html`<p>We sent a code to ${email}. <a href="${path}">Ask for a new one</a>.</p>
    <form method="post" action="${CONFIRM_PATH}">
      <input type="hidden" name="email" value="${email}" />
      <label for="code">Code</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required value="${code}" />
      <label for="word">Type ${DELETION_WORD} to confirm</label>
      <input id="word" name="word" autocapitalize="characters" autocomplete="off" required value="${word}" />
      ${alert(problem)}
      <button class="danger">Delete my account</button>
    </form>`;
}

/** Shows a refusal in the form that led to it, with what was typed. */
async function answerForm(
  reply: FastifyReply,
  form: typeof codeForm,
  act: (typed: TypedForm) => Promise<Html>,
): Promise<FastifyReply> {
  const typed = typedForm.parse(reply.request.body);
  try {
    return sendPage(reply, title, await act(typed));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return sendPage(reply.code(errorStatus[error.code]), title, form(typed, error.message));
  }
}

export function addDeletionPage(app: FastifyInstance, services: Services): void {
  app.get(path, (_, reply) => sendPage(reply, title, addressForm(typedForm.parse({}))));

  app.post(path, (request, reply) =>
    answerForm(reply, addressForm, async (typed) => {
      await mailCode(services, parseInput(emailAddress, typed.email), request.ip);
      return codeForm(typed);
    }),
  );

  app.post(CONFIRM_PATH, (request, reply) =>
    answerForm(reply, codeForm, async (typed) => {
      const { email, code } = parseInput(
        z.object({ email: emailAddress, code: signInCode, word: deletionWord }),
        typed,
      );
      await redeemCode(services, email, code, request.ip);
      const user = await services.db.maybe<{ id: string }>(sql`SELECT id FROM users WHERE email = ${email}`);
      if (!user) return html`<p>No account has the address ${email}, so there is nothing to delete.</p>`;
      await deleteAccount(services, user.id);
      return html`<p>Your account has been deleted.</p>`;
    }),
  );
}
