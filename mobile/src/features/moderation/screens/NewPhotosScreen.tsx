import { bounds } from "@meetup/contract";
import type { ReactElement } from "react";
import { Blank } from "@/components/feedback/Blank";
import { Loaded } from "@/components/feedback/Loaded";
import { ShowMore } from "@/components/feedback/PagedList";
import { Copy } from "@/components/ui/Copy";
import { Page } from "@/components/ui/Page";
import { dayOf } from "@/features/safety/services/wording";
import { RemovablePhotos } from "@/features/moderation/components/RemovablePhotos";
import { usePhotoRemoval } from "@/features/moderation/hooks/useDecision";
import { useNewPhotos } from "@/features/moderation/hooks/useModeration";

const SPAN = `the last ${bounds.newPhotoDays} days`;

export function NewPhotosScreen(): ReactElement {
  const query = useNewPhotos();
  const removal = usePhotoRemoval();
  return (
    <Page title="New photos">
      <Loaded query={query}>
        {(photos) =>
          photos.length > 0 ? (
            <>
              <Copy tone="muted">Added to profiles in {SPAN}, newest first.</Copy>
              <RemovablePhotos
                photos={photos.map(({ id, url, displayName, createdAt }) => ({
                  id,
                  url,
                  label: `photo of ${displayName}`,
                  caption: `${displayName} · ${dayOf(createdAt)}`,
                }))}
                {...removal}
              />
            </>
          ) : (
            <Blank icon="images-outline" title="No new photos" text={`Nobody has added one in ${SPAN}.`} />
          )
        }
      </Loaded>
      <ShowMore query={query} />
    </Page>
  );
}
