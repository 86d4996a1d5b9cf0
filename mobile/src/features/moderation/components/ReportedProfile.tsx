import type { QueuedReport, ReportedProfile } from "@meetup/contract";
import type { ReactElement } from "react";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import type { Decision } from "@/features/moderation/hooks/useDecision";
import { Exhibit } from "./Exhibit";
import { RemovablePhotos } from "./RemovablePhotos";

type Props = Decision & { title: string; profile: ReportedProfile; isCopy?: boolean };

function ProfileSection({ title, profile, isCopy, decide, disabled }: Props): ReactElement {
  const texts = [
    { field: "name", caption: "Name", text: profile.displayName },
    { field: "bio", caption: "Bio", text: profile.bio },
  ] as const;
  return (
    <Section title={title}>
      {texts
        .filter(({ text }) => text)
        .map(({ field, ...words }) => {
          const onPress = (): void => decide({ action: "remove_text", field });
          return (
            <Exhibit
              key={field}
              {...words}
              removal={isCopy ? undefined : { label: `Remove ${field}`, disabled, onPress }}
            />
          );
        })}
      <RemovablePhotos
        photos={profile.photos.map((photo, index) => ({
          ...photo,
          label: `${isCopy ? "earlier " : ""}photo ${index + 1}`,
        }))}
        disabled={disabled}
        onRemove={(photoId) => decide({ action: "remove_photo", photoId })}
      />
    </Section>
  );
}

/** What the report's copy holds and the profile no longer does, if anything. */
function goneSince(copy: ReportedProfile, now: ReportedProfile | null): ReportedProfile | undefined {
  const displayName = !now || copy.displayName === now.displayName ? "" : copy.displayName;
  const bio = copy.bio === now?.bio ? "" : copy.bio;
  const photos = copy.photos.filter(({ id }) => !now?.photos.some((photo) => photo.id === id));
  return displayName || bio || photos.length > 0 ? { displayName, bio, photos } : undefined;
}

export function ReportedProfiles({ report, ...decision }: { report: QueuedReport } & Decision): ReactElement {
  const { target, reportedProfile } = report;
  const gone = reportedProfile && goneSince(reportedProfile, target);
  return (
    <>
      {gone && <ProfileSection isCopy title="In the profile when reported" profile={gone} {...decision} />}
      {target ? (
        <ProfileSection title={gone ? "Profile now" : "Profile"} profile={target} {...decision} />
      ) : (
        <Notice text="This member has deleted their account. A warning, a hide or a suspension applies to any account that they make with the same address." />
      )}
    </>
  );
}
