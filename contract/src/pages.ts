/** The server's web pages, which need no account. */
export const publicPages = {
  terms: { path: "/terms", title: "Terms of use" },
  privacy: { path: "/privacy", title: "Privacy" },
  childSafety: { path: "/child-safety", title: "Child safety" },
  contact: { path: "/contact", title: "Contact" },
  deleteAccount: { path: "/delete-account", title: "Delete your account" },
} as const;

/** The public pages of events and cities, and their pictures. */
export const sharedPages = {
  event: "/e/:id",
  eventPicture: "/e/:id/picture.jpg",
  city: "/city/:id",
  plainPicture: "/picture.jpg",
} as const;
