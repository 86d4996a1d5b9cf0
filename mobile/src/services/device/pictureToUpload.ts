import { ApiError } from "@/services/api/apiError";
import { picturePart } from "./formFile";
import { asSmallPicture, type LibraryPicture } from "./photoLibrary";

export function pictureToUpload(picture: LibraryPicture): Promise<Blob> {
  return asSmallPicture(picture)
    .then(picturePart)
    .catch(() => Promise.reject(new ApiError("unsupported_type", "It is not a picture that we can read.")));
}
