/** React Native's FormData reads the file at `uri` itself. */
export function jpegPart(uri: string): Promise<Blob> {
  return Promise.resolve({ uri, name: "photo.jpg", type: "image/jpeg" } as unknown as Blob);
}
