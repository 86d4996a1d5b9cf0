import fastifyMultipart from "@fastify/multipart";
import { allTags, photoUrl, routes } from "@meetup/contract";
import type { Feature } from "../../infrastructure/feature";
import { endpoint } from "../../infrastructure/http/endpoint";
import { forgetFormerNames } from "./formerNames";
import { loadPhoto, storePhoto, sweepPhotos } from "./photos";
import { changeProfile, saveProfile } from "./profiles";
import { receivePicture, sweepUploads } from "./upload";

export { countMissingPhotos } from "./missingPhotos";
export { receivePicture, saveProfile, storePhoto, sweepPhotos };
export { nameAt } from "./formerNames";
export { encodeLargeCopy } from "./photoEncoding";
export { readPhotoFile } from "./photoFiles";
export { readOwnProfile, tagMask } from "./profiles";
export { removeProfilePhoto, removeProfileText } from "./removal";

export const profileFeature: Feature = {
  endpoints: [
    endpoint(routes.listTags, () => ({ items: [...allTags], nextCursor: null })),
    endpoint(routes.uploadPhoto, async (services, { viewer, request }) => {
      const id = await receivePicture(services, viewer.id, request, (path) => storePhoto(services, viewer.id, path));
      return { id, url: photoUrl(id) };
    }),
    endpoint(routes.readPhoto, (services, { viewer, params, query }) =>
      loadPhoto(services, viewer, params.id, query.size),
    ),
    endpoint(routes.saveProfile, (services, { viewer, body }) => saveProfile(services, viewer.id, body)),
    endpoint(routes.changeProfile, (services, { viewer, body }) => changeProfile(services, viewer.id, body)),
  ],
  jobs: [
    { name: "sweep-photos", cron: "*/5 * * * *", run: sweepPhotos },
    { name: "sweep-uploads", cron: "37 * * * *", run: sweepUploads },
    { name: "forget-former-names", cron: "46 3 * * *", run: forgetFormerNames },
  ],
  extend: async (app) => {
    await app.register(fastifyMultipart);
  },
};
