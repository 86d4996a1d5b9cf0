import { routes, type NewEvent } from "@meetup/contract";
import { openSession } from "../src/features/auth";
import { DAY, shifted } from "../src/infrastructure/time";
import { mark, matchUp } from "./matching";
import { photoForm, plainPicture, type TestMember } from "./members";
import { act, addModerator, report, write } from "./safety";
import type { TestServer } from "./testServer";

/** Ada's own words and whereabouts, which are unlike anything else that the server says. */
export const ADA = {
  displayName: "Adalind",
  bio: "Collects theremins",
  email: "adalind@example.org",
  birthDate: "1987-03-29",
  message: "Meet me by the cloakroom",
  pushToken: "adalinds-push-token",
  position: { lat: 52.47, lng: 13.29 },
};

// A benchmark sets several scenes on one server, and each needs venues that are not yet joined.
function staffEventAt({ services }: TestServer, venue: string) {
  const startsAt = shifted(services.clock(), 3 * DAY).toISOString();
  const venueName = `${venue} ${crypto.randomUUID().slice(0, 8)}`;
  return { title: "Harbour Walk", startsAt, venueName, cityId: "berlin", category: "community" as const };
}

async function addStaffEvent(moderator: TestMember, body: NewEvent) {
  return moderator.call(routes.readDeskEvent, { params: await moderator.call(routes.addEvent, { body }) });
}

/**
 * One of everything that a route can name. Ada is matched with Ben and Cleo, and has a group with them. Ben has a
 * warning, and there is an open report and a hidden member.
 */
export async function setScene(server: TestServer) {
  const [ada, ben, cleo, hidden, moderator, eventId] = await Promise.all([
    server.addMember(ADA),
    server.addMember({ displayName: "Ben" }),
    server.addMember({ displayName: "Cleo" }),
    server.addMember(),
    addModerator(server),
    server.addEvent(),
  ]);
  const camera = { IFD0: { Make: "Sample camera" }, IFD3: { GPSLatitudeRef: "N", GPSLatitude: "52/1 28/1 12/1" } };
  const picture = await plainPicture().withExif(camera).withIccProfile("p3").jpeg().toBuffer();
  const photo = await ada.call(routes.uploadPhoto, { body: photoForm(picture) });
  await ada.call(routes.saveProfile, { body: { ...ada.profile, photoIds: [photo.id] } });
  await ada.call(routes.saveLocation, { body: { mode: "device", ...ADA.position } });
  const toggles = { match: true, message: true, group: true, eventReminder: true };
  await ada.call(routes.saveNotifications, { body: { ...toggles, pushToken: ADA.pushToken } });

  const match = await matchUp(ada, ben, eventId);
  await Promise.all([matchUp(ada, cleo, eventId), matchUp(ben, cleo, eventId), mark(hidden, eventId)]);
  const group = await ada.call(routes.createGroup, { body: { eventId, name: "Trio", memberIds: [ben.id, cleo.id] } });
  const [messageId] = await write(ada, match.conversationId, ADA.message);
  await write(ada, group.id, ADA.message);

  await act(moderator, await report(cleo, ben), { action: "warn" });
  await act(moderator, await report(cleo, hidden), { action: "hide" });
  const { calendarUrl } = await ada.call(routes.readEvent, { params: { id: eventId } });
  const staffEvent = staffEventAt(server, "Old Boathouse");
  const [one, other] = [
    await addStaffEvent(moderator, staffEvent),
    await addStaffEvent(moderator, staffEventAt(server, "Glass Pavilion")),
  ];
  const ids = {
    staffEventId: one.id,
    otherStaffEventId: other.id,
    venueId: one.venueId!,
    otherVenueId: other.venueId!,
    eventId,
    adaId: ada.id,
    cleoId: cleo.id,
    cleosPhotoId: cleo.profile.photoIds[0]!,
    hiddenId: hidden.id,
    photoId: photo.id,
    matchId: match.id,
    chatId: match.conversationId,
    groupId: group.id,
    messageId: messageId!,
    reportId: await report(cleo, ada, { conversationId: group.id }),
    warningId: (await ben.call(routes.readAccount)).warnings[0]!.id,
    restrictionId: (await moderator.call(routes.listRestrictions)).items[0]!.id,
  };
  const calendarKey = new URL(calendarUrl, server.url).searchParams.get("key")!;
  return { server, ada, ben, moderator, ids, toggles, picture, calendarKey, staffEvent };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;

/** What a caller's requests say about themselves. The refresh token is another device's, so using it ends nothing. */
export async function ownFacts({ db, services }: TestServer, caller: { id: string; email: string; profile?: object }) {
  const { refreshToken } = await openSession(db, caller.id, services.clock());
  return { email: caller.email, profile: caller.profile, refreshToken };
}

export type OwnFacts = Awaited<ReturnType<typeof ownFacts>>;
