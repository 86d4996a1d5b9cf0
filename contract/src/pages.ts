/** The server's web pages, which need no account. */
export const publicPages = {
  terms: { path: "/terms", title: "Terms of use" },
  privacy: { path: "/privacy", title: "Privacy" },
  childSafety: { path: "/child-safety", title: "Child safety" },
  contact: { path: "/contact", title: "Contact" },
  deleteAccount: { path: "/delete-account", title: "Delete your account" },
} as const;
