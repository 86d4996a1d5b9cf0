import type { Access, appEvents, ErrorCode, routes } from "@meetup/contract";
import { photoForm } from "./members";
import type { OwnFacts, Scene } from "./scene";

/** `match` is Ben as the scene leaves him. `blocked` (by Ada), `suspended`, `deleted` and `moderator` are Ben too. */
export const CALLERS = [
  "stranger", "noAge", "noProfile", "unrelated", "blocked", "suspended", "deleted", "match", "moderator",
] as const; // prettier-ignore

export type Caller = (typeof CALLERS)[number];
export type Outcome = "ok" | ErrorCode;
type Outcomes = Partial<Record<Caller, Outcome>>;

const signedIn: Outcomes = { stranger: "unauthenticated", deleted: "unauthenticated", suspended: "suspended" };
const adult: Outcomes = { ...signedIn, noAge: "onboarding_required" };
const member: Outcomes = { ...adult, noProfile: "onboarding_required" };
const moderator: Outcomes = { ...member, unrelated: "forbidden", blocked: "forbidden", match: "forbidden" };

// Written out here and not read from the contract, so that opening a route by mistake fails.
const GATES: Record<Access, Outcomes> = { public: {}, account: signedIn, adult, member, moderator };

export type Request = { params?: Record<string, unknown>; query?: Record<string, unknown>; body?: unknown };
type Row<Input> = [gate: Access, input: Input, exceptions?: Outcomes];

export function outcomeFor(caller: Caller, [gate, , exceptions]: Row<unknown>) {
  return exceptions?.[caller] ?? GATES[gate][caller] ?? "ok";
}

const unseen: Outcomes = { unrelated: "not_found", blocked: "not_found" };
const shutOut: Outcomes = { unrelated: "not_found", blocked: "conversation_closed" };
const unmarked: Outcomes = { unrelated: "interest_required" };

export function socketRows({ ids }: Scene): Record<keyof typeof appEvents, Row<object>> {
  return {
    ping: ["member", {}],
    "message:send": ["member", { conversationId: ids.chatId, text: "Hello from the table" }, shutOut],
  };
}

/** A sound request for every route, aimed at Ada's things. They run in order, so what undoes the scene comes last. */
export function routeRows(scene: Scene, own: OwnFacts): Record<keyof typeof routes, Row<Request>> {
  const { ids, toggles, picture, calendarKey, server } = scene;
  const at = (id: string, more: Request = {}) => ({ params: { id }, ...more });
  const ada = { params: { userId: ids.adaId } };
  const signIn = {
    email: own.email,
    get code() {
      return server.mailbox.codeFor(own.email);
    },
  };
  const noImage = "not_found";

  return {
    health: ["public", {}],
    readAccount: ["account", {}],
    exportAccount: ["account", {}],
    listTags: ["account", {}],
    searchCities: ["account", { query: { q: "berlin" } }],
    uploadPhoto: ["adult", { body: photoForm(picture) }],
    readPhoto: ["adult", at(ids.photoId), { ...unseen, noProfile: "not_found" }],
    saveProfile: ["adult", { body: own.profile }, { noProfile: "invalid_input" }],
    changeProfile: ["member", { body: { showMe: "everyone" } }],
    saveLocation: ["adult", { body: { mode: "city", cityId: "berlin" } }],
    saveNotifications: ["member", { body: toggles }],
    listEventNews: ["member", {}],
    dismissEventNews: ["member", at(ids.eventId)],
    acknowledgeRemoval: ["member", at(ids.warningId)],
    acknowledgeWarning: ["member", at(ids.warningId), { unrelated: "not_found" }],

    listEvents: ["member", {}],
    suggestEvents: ["member", {}],
    listOwnEvents: ["member", {}],
    readEvent: ["member", at(ids.eventId)],
    listPicks: ["member", {}],
    listEventDates: ["member", at(ids.eventId)],
    listSameDayEvents: ["member", at(ids.eventId)],
    readPublicEvent: ["public", at(ids.eventId)],
    readEventCalendar: ["public", at(ids.eventId, { query: { key: calendarKey } })],
    readEventImage: [
      "member",
      at(ids.eventId),
      { unrelated: noImage, blocked: noImage, match: noImage, moderator: noImage },
    ],

    listPeople: ["member", at(ids.eventId), unmarked],
    readPerson: ["member", at(ids.adaId), unseen],
    swipe: ["member", at(ids.eventId, { body: { toUserId: ids.adaId, decision: "like" } }), unmarked],
    undoPass: ["member", at(ids.adaId)],
    listMatches: ["member", {}],
    markMatchSeen: ["member", at(ids.matchId), { unrelated: "not_found" }],

    listConversations: ["member", {}],
    readConversation: ["member", at(ids.groupId), shutOut],
    listMessages: ["member", at(ids.chatId), shutOut],
    markRead: ["member", at(ids.chatId, { body: { messageId: ids.messageId } }), shutOut],
    listGroupCandidates: ["member", at(ids.eventId), unmarked],
    createGroup: [
      "member",
      { body: { eventId: ids.eventId, name: "Another", memberIds: [ids.adaId, ids.cleoId] } },
      { ...unmarked, blocked: "forbidden" },
    ],

    listBlocks: ["member", {}],
    listPastMatches: ["member", {}],
    report: [
      "member",
      { body: { targetId: ids.adaId, reason: "spam", conversationId: ids.chatId } },
      { unrelated: "not_found" },
    ],
    listReports: ["moderator", {}],
    readReport: ["moderator", at(ids.reportId)],
    actOnReport: ["moderator", at(ids.reportId, { body: { action: "warn" } })],
    listNewPhotos: ["moderator", {}],
    listRestrictions: ["moderator", {}],
    listSources: ["moderator", {}],
    flagEvent: ["member", at(ids.eventId, { body: { reason: "wrong", note: "It starts at nine." } })],
    addEvent: ["moderator", { body: scene.staffEvent }],
    uploadPoster: ["moderator", { body: photoForm(picture) }],
    listHeldEvents: ["moderator", {}],
    readDeskEvent: ["moderator", at(ids.eventId)],
    correctEvent: ["moderator", at(ids.staffEventId, { body: { title: "Lantern Walk", featured: true } })],
    mergeEvent: ["moderator", at(ids.staffEventId, { body: { intoId: ids.otherStaffEventId } })],
    undoMerge: ["moderator", at(ids.staffEventId)],
    saveRule: ["moderator", { body: { scope: "venue", id: ids.venueId, listed: true } }],
    listDeskTasks: ["moderator", {}],
    closeDeskTask: ["moderator", at(ids.eventId)],
    listVenues: ["moderator", {}],
    readVenue: ["moderator", at(ids.venueId)],
    listNearbyTowns: ["moderator", at(ids.venueId, { query: { q: "potsdam" } })],
    placeVenue: ["moderator", at(ids.venueId, { body: { position: { lat: 52.41, lng: 13.06 } } })],
    joinVenue: ["moderator", at(ids.otherVenueId, { body: { intoId: ids.venueId } })],
    readFigures: ["moderator", {}],
    liftRestriction: ["moderator", at(ids.restrictionId)],

    removeNewPhoto: ["moderator", at(ids.cleosPhotoId)],

    markEvent: ["member", at(ids.eventId, { body: { kind: "interested" } })],
    unmarkEvent: ["member", at(ids.eventId)],
    leaveGroup: ["member", at(ids.groupId), { unrelated: "not_found" }],
    unmatch: ["member", at(ids.matchId), { unrelated: "not_found" }],
    block: ["member", ada],
    unblock: ["member", ada],
    confirmAge: ["account", { body: { birthDate: "1995-05-05", acceptTerms: true } }],
    refreshSession: ["public", { body: { refreshToken: own.refreshToken } }, signedIn],
    signOut: ["public", { body: { refreshToken: own.refreshToken } }],
    requestCode: ["public", { body: { email: own.email } }],
    verifyCode: ["public", { body: signIn }, { suspended: "suspended" }],
    deleteAccount: ["account", {}],
  };
}

/** What the server answers besides the contract's routes. Each is open to all, and guards itself. */
export const PAGE_STATUSES = {
  "GET /": 302,
  "GET /app": 302,
  "GET /openapi.json": 200,
  "GET /health/caller": 401,
  "GET /e/:id": 404,
  "GET /e/:id/picture.jpg": 404,
  "GET /city/:id": 404,
  "GET /picture.jpg": 200,
  "GET /.well-known/apple-app-site-association": 404,
  "GET /.well-known/assetlinks.json": 404,
  "GET /terms": 200,
  "GET /privacy": 200,
  "GET /child-safety": 200,
  "GET /contact": 200,
  "GET /delete-account": 200,
  "POST /delete-account": 400,
  "POST /delete-account/confirm": 400,
  "GET /unsubscribe": 400,
  "POST /unsubscribe": 400,
};
