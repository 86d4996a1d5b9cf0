import { fillPath, sharedPages, type EventSummary, type ListedEvent } from "@meetup/contract";
import type { Settings } from "../../infrastructure/services";
import { cityById, type BundledCity } from "../cities";
import { html, type Html } from "../pages";
import { crowdOf, whenOf, whereOf } from "./wording";

export type SharedPage = { title: string; head: Html; body: Html };

const STYLE = html`<style>
  main { display: flex; flex-direction: column; gap: 12px; } main > *, main p { margin: 0; }
  main img { background: #f3f4f6; object-fit: cover; }
  .cover { order: -1; width: 100%; aspect-ratio: 1.91; border-radius: 10px; }
  .when { color: #1d4ed8; font-weight: 600; } .quiet { color: #4b5563; font-size: 0.875rem; }
  .about { white-space: pre-line; }
  .notice { padding: 12px; border-radius: 10px; background: #f3f4f6; }
  .join { padding: 13px 12px; border-radius: 8px; background: #2563eb; color: #fff; font-weight: 600; text-align: center; text-decoration: none; }
  .join:active, .pick:active { opacity: 0.7; }
  .pick { display: flex; align-items: center; gap: 12px; padding: 12px; border: 1px solid #e5e7eb; border-radius: 10px; color: inherit; text-decoration: none; }
  .pick img { flex: none; width: 84px; height: 84px; border-radius: 8px; } .pick div { min-width: 0; }
  .pick h2 { margin: 2px 0; font-size: 1.0625rem; line-height: 1.3; } .pick .when { font-size: 0.875rem; }
</style>`; // prettier-ignore

const ABOUT_CHARACTERS = 500;

function pitchOf(serviceName: string): string {
  return `${serviceName} shows you who else is going. If you like each other, you can chat and meet there. For adults only.`;
}

function previewTags(
  serviceName: string,
  tags: { title: string; description: string; url: string; image: string },
): Html {
  return html`${STYLE}
    <link rel="canonical" href="${tags.url}" />
    <meta name="description" content="${tags.description}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="${serviceName}" />
    ${Object.entries(tags).map(([name, value]) => html`<meta property="og:${name}" content="${value}" />`)}
    <meta name="twitter:card" content="summary_large_image" />`;
}

function whyClosed({ status }: EventSummary): string | undefined {
  return { cancelled: "This event was cancelled.", past: "This event is over.", scheduled: undefined }[status];
}

function opening(description: string): string {
  const characters = [...description];
  if (characters.length <= ABOUT_CHARACTERS) return description;
  return `${characters
    .slice(0, ABOUT_CHARACTERS)
    .join("")
    .replace(/\s+\S*$/, "")}…`;
}

export function eventPage(event: ListedEvent, { publicUrl, serviceName }: Settings): SharedPage {
  const { id, title, officialUrl } = event;
  const city = cityById(event.cityId);
  const [when, where, closed] = [whenOf(event, city?.countryCode), whereOf(event), whyClosed(event)];
  const crowd = closed ? undefined : crowdOf(event);
  const warning = closed ?? (event.listed ? undefined : "This event is no longer listed. Check with the organiser.");
  const picture = fillPath(sharedPages.eventPicture, { id });
  const head = previewTags(serviceName, {
    title,
    description: [warning, when, where, crowd].filter(Boolean).join(" · "),
    url: publicUrl + fillPath(sharedPages.event, { id }),
    image: publicUrl + picture,
  });
  const body = html` <img class="cover" src="${picture}" alt="" />
    ${warning && html`<p class="notice" role="alert">${warning}</p>`}
    <div>
      <p class="when">${when}</p>
      <p>${where}</p>
      ${crowd && html`<p><strong>${crowd}</strong></p>`}
    </div>
    ${!closed && html`<a class="join" href="/app/events/${id}">Join and see who is going</a>`}
    <p class="quiet">${pitchOf(serviceName)}</p>
    <p class="about">${opening(event.description)}</p>
    <p class="notice quiet">
      From ${event.source}. Confirm details with the organiser, and meet in public.
      ${/^https?:\/\//i.test(officialUrl) && html`<a href="${officialUrl}" rel="nofollow noopener">Official page</a>`}
    </p>
    ${city && html`<a href="${fillPath(sharedPages.city, city)}">More this week in ${city.name}</a>`}`;
  return { title, head, body };
}

export function cityPage(city: BundledCity, picks: EventSummary[], { publicUrl, serviceName }: Settings): SharedPage {
  const title = `This week in ${city.name}`;
  const head = previewTags(serviceName, {
    title,
    description: `${picks.length > 0 ? "The week's best outings" : "Outings"} in ${city.name}, and people to go with.`,
    url: publicUrl + fillPath(sharedPages.city, city),
    image: publicUrl + (picks[0] ? fillPath(sharedPages.eventPicture, picks[0]) : sharedPages.plainPicture),
  });
  const card = (event: EventSummary): Html =>
    html`<a class="pick" href="${fillPath(sharedPages.event, event)}">
      <img src="${fillPath(sharedPages.eventPicture, event)}" alt="" loading="lazy" />
      <div>
        <p class="when">${whenOf(event, city.countryCode)}</p>
        <h2>${event.title}</h2>
        <p class="quiet">${[event.venueName || event.organiser, crowdOf(event)].filter(Boolean).join(" · ")}</p>
      </div>
    </a>`;
  const body = html` <p class="quiet">${pitchOf(serviceName)}</p>
    <a class="join" href="/app/">Join ${serviceName}</a>
    ${picks.length > 0 ? picks.toSorted((one, other) => one.startsAt.localeCompare(other.startsAt)).map(card) : html`<p class="notice">Nothing is listed here this week yet.</p>`}`;
  return { title, head, body };
}
