import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

// A little above the server's largest copy.
const LONGEST_SIDE = 1600;

export type LibraryPicture = { uri: string; width: number; height: number; mimeType?: string };

export type PictureFile = { uri: string; format: SaveFormat };

/** The pictures that the member picked. The system's picker needs no permission, but may still report "denied". */
export async function pickPictures(most: number): Promise<LibraryPicture[] | "denied"> {
  try {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: most > 1,
      selectionLimit: most,
    });
    return assets ?? [];
  } catch (error) {
    if (/PERMISSION/.test(String((error as { code?: string }).code))) return "denied";
    throw error;
  }
}

/** A small copy that the server takes: iPhones hand over HEIC, and cameras pass the upload limit. */
export async function asSmallPicture({ uri, width, height, mimeType = "" }: LibraryPicture): Promise<PictureFile> {
  // What is transparent would turn black in a JPEG. The server lays it on white.
  const format = /png|webp|gif/.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE)
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  const image = await context.renderAsync();
  return { uri: (await image.saveAsync({ format, compress: 0.9 })).uri, format };
}
