import type { Feature } from "../../infrastructure/feature";
import { forgetBarredContent } from "./barredContent";

export { barPhoto, barText, requireUnbarredPhotos, requireUnbarredText } from "./barredContent";

export const screeningFeature: Feature = {
  jobs: [{ name: "forget-barred-content", cron: "47 3 * * *", run: forgetBarredContent }],
};
