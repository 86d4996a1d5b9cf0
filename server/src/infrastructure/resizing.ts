import sharp from "sharp";

// No picture is decoded twice, so libvips's cache would only hold on to memory.
sharp.cache(false);

/** A picture's bytes, or the path of the file that holds them. */
export type Picture = Buffer | string;
export type Resizing = { picture: Picture; longestSide: number; quality: number };

/** An upright JPEG on white, with no metadata. For a picture from outside, use `shrinkPicture`. */
export function resize({ picture, longestSide, quality }: Resizing): Promise<Buffer> {
  return sharp(picture, { limitInputPixels: false, autoOrient: true, failOn: "error" })
    .flatten({ background: "white" })
    .resize(longestSide, longestSide, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality })
    .toBuffer();
}
