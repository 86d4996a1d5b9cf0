import { publicPages } from "@meetup/contract";
import type { Feature } from "../../infrastructure/feature";
import { addAppLinks } from "./appLinks";
import { sendPage } from "./layout";
import { childSafetyPage, contactPage, privacyPage, termsPage } from "./policies";

export { html, type Html } from "./html";
export { addFormRoutes, sendPage } from "./layout";

const POLICIES = [
  { ...publicPages.terms, write: termsPage },
  { ...publicPages.privacy, write: privacyPage },
  { ...publicPages.childSafety, write: childSafetyPage },
  { ...publicPages.contact, write: contactPage },
];

export const pagesFeature: Feature = {
  extend(app, { settings }) {
    addAppLinks(app, settings);
    for (const { path, title, write } of POLICIES) {
      app.get(path, (_, reply) => sendPage(reply, title, write(settings.contactEmail)));
    }
  },
};
