import { publicPages } from "@meetup/contract";
import type { Feature } from "../../infrastructure/feature";
import { addAppLinks } from "./appLinks";
import { sendPage } from "./layout";
import { legalFileName, readLegalText } from "./legalTexts";
import { childSafetyPage, contactPage, privacyPage, termsPage } from "./policies";

export { html, type Html } from "./html";
export { addFormRoutes, sendPage } from "./layout";

const POLICIES = [
  { ...publicPages.terms, write: termsPage },
  { ...publicPages.privacy, write: privacyPage },
  { ...publicPages.childSafety, write: childSafetyPage },
  { ...publicPages.contact, write: contactPage },
];

export const LEGAL_FILES = POLICIES.map(({ path }) => legalFileName(path));

export const pagesFeature: Feature = {
  extend(app, { settings }) {
    addAppLinks(app, settings);
    for (const { path, title, write } of POLICIES) {
      app.get(path, async (_, reply) => {
        const own = settings.legalDir === undefined ? undefined : await readLegalText(settings.legalDir, path);
        return sendPage(reply, title, own ?? write(settings));
      });
    }
  },
};
