import { bounds, publicPages } from "@meetup/contract";
import type { Settings } from "../../infrastructure/services";
import { html, type Html } from "./html";

function mailLink(address: string): Html {
  return html`<a href="mailto:${address}">${address}</a>`;
}

export function termsPage({ contactEmail }: Settings): Html {
  return html`<p>By creating an account you agree to these terms.</p>
    <h2>Who may join</h2>
    <p>
      You must be ${bounds.adultAge} or older, give your real date of birth, and use photos of yourself. If your account
      is suspended, you may not make another.
    </p>
    <h2>What is not allowed</h2>
    <ul>
      <li>Harassment, threats, hate, or contacting someone who has blocked you.</li>
      <li>Nudity, sexual content or violence in a profile, and anything sexual that involves a minor.</li>
      <li>Pretending to be someone else, spam, selling, or asking for money.</li>
      <li>Collecting or publishing other members' profiles or messages.</li>
      <li>Reports that you know to be false.</li>
    </ul>
    <p>There is no tolerance for these. A moderator may warn you, remove content, hide your profile or suspend you.</p>
    <h2>Your content</h2>
    <p>It stays yours. You let us store it and show it to other members, only to run this service.</p>
    <h2>Events and meeting people</h2>
    <p>
      Event details come from outside providers and may be wrong or out of date, so confirm them with the organiser. We
      do not run the events or sell tickets, and we do not check who members are. Meet in public.
    </p>
    <h2>Leaving, and questions</h2>
    <p>
      You can <a href="${publicPages.deleteAccount.path}">delete your account</a> at any time. To question a moderator's
      decision, write to ${mailLink(contactEmail)}.
    </p>`;
}

export function privacyPage({ contactEmail }: Settings): Html {
  return html`<p>We store what the service needs. There are no advertisements or trackers, and nothing is sold.</p>
    <h2>Kept until you delete your account</h2>
    <dl>
      <dt>Your e-mail address and date of birth</dt>
      <dd>For signing in, notifications and the age limit. Other members see only your age.</dd>
      <dt>A keyed hash of each network that you signed in from</dt>
      <dd>For 90 days, so that a stranger who guesses at codes cannot lock you out. We store no IP address.</dd>
      <dt>Your profile and photos</dt>
      <dd>
        Members at the same event or in your chats see your name, bio, interests and photos, and never your gender or
        preferences. Photos are stored without their metadata. Moderators can look through new photos.
      </dd>
      <dt>Your city, or your last position rounded to about 1 km</dt>
      <dd>For finding events. No member sees it. The position is erased when you stop using device location.</dd>
      <dt>Events that you marked, whose cards you saw, likes, passes, matches, chats and blocks</dt>
      <dd>Moderators read no chat, apart from the messages that are copied into a report.</dd>
      <dt>Events that you flagged, with your note</dt>
      <dd>Only until a moderator has dealt with them or the event is past. Moderators do not see who flagged.</dd>
      <dt>Notification settings, and when you were last online</dt>
      <dd>Notification e-mails hold no names or message text.</dd>
    </dl>
    <h2>Kept after you delete it</h2>
    <dl>
      <dt>Messages that you sent, and the names of groups that you started</dt>
      <dd>They stay in their chats, under “Deleted user”, until everyone in the chat has deleted their account.</dd>
      <dt>Reports by or about you, with their notes and copied messages</dt>
      <dd>
        Without your name or address, for ${bounds.reportDaysAfterDeletion} days. A report about you that is still open
        keeps its copy of your bio and photos until a moderator has decided it.
      </dd>
      <dt>Your name, for people with whom you shared a chat</dt>
      <dd>For ${bounds.pastMatchDays} days, so that they can still report or block you.</dd>
      <dt>A keyed hash of your address, from which the address cannot be read</dt>
      <dd>
        While someone blocks you or you are hidden or suspended, and for good if you were warned or refused as under
        age. Reports, past chats and content that a moderator removed hold one for ${bounds.pastMatchDays} days, and
        daily limits for about a day.
      </dd>
    </dl>
    <h2>Logs, crash reports and backups</h2>
    <p>
      Server logs hold no address, position or message. The phone app, where it is built with crash reports, tells
      Firebase Crashlytics, a service of Google, each time that it is opened, even if nothing goes wrong: an
      installation id, the time, the app's version, the phone's model and system, and its kind of network. Google sees
      your IP address then. After a fault it also sends where in the program that happened, and the phone's state, such
      as its free memory. We attach no name, address, position or message. The web app sends Google nothing. Deleted
      data can remain in a backup until that backup is replaced.
    </p>
    <h2>Your choices</h2>
    <p>
      In the app's Settings you can edit your profile, download your data and delete your account. You can also
      <a href="${publicPages.deleteAccount.path}">delete it here</a>. For anything else, write to
      ${mailLink(contactEmail)}.
    </p>`;
}

export function childSafetyPage({ contactEmail, serviceName }: Settings): Html {
  return html`<p>
      ${serviceName} is for people aged ${bounds.adultAge} and older. Child sexual abuse and exploitation are forbidden
      in every form, including grooming, sexualising a minor, and sharing or asking for abuse material.
    </p>
    <h2>What we do</h2>
    <ul>
      <li>Everyone gives a date of birth. An address that gives one under ${bounds.adultAge} is refused for good.</li>
      <li>
        A profile that is reported as underage is hidden at once, unless its member had unmatched or blocked the
        reporter. Moderators see these reports first.
      </li>
      <li>We remove abuse material, suspend the account and report it to the authorities, as the law requires.</li>
    </ul>
    <h2>What you can do</h2>
    <p>
      Choose Report on the card, profile or chat, or write to our child safety contact, ${mailLink(contactEmail)}. If a
      child is in danger, call your local emergency number first.
    </p>`;
}

export function contactPage({ contactEmail }: Settings): Html {
  return html`<p>
      For help, privacy requests or to question a moderator's decision, write to ${mailLink(contactEmail)}.
    </p>
    <p>
      To report a member, choose Report on their card, profile or chat. In danger, call your local emergency number.
    </p>`;
}
