import type { PictureFile } from "./photoLibrary";

/** React Native's FormData reads the file at `uri` itself. */
export function picturePart({ uri, format }: PictureFile): Promise<Blob> {
  return Promise.resolve({ uri, name: `photo.${format}`, type: `image/${format}` } as unknown as Blob);
}
