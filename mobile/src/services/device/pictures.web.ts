import { queryOptions, useQuery, type UseQueryOptions } from "@tanstack/react-query";
import type { ImageSource } from "expo-image";
import { sendSignedIn } from "@/services/api/client";
import { queryClient } from "@/services/queryCache";

const KEY = "picture";

// An <img> cannot send the bearer header, so pictures are fetched as blobs and live in the query cache.
function pictureQuery(path: string): UseQueryOptions<ImageSource> {
  return queryOptions<ImageSource>({
    queryKey: [KEY, path],
    queryFn: async () => ({ uri: URL.createObjectURL(await sendSignedIn<Blob>({ url: path, responseType: "blob" })) }),
    staleTime: "static",
  });
}

queryClient.getQueryCache().subscribe(({ type, query }) => {
  const uri = (query.state.data as ImageSource | undefined)?.uri;
  if (type === "removed" && query.queryKey[0] === KEY && uri) URL.revokeObjectURL(uri);
});

export function usePictureSource(path: string): ImageSource | undefined {
  return useQuery(pictureQuery(path)).data;
}

export function prefetchPicture(path: string): void {
  void queryClient.prefetchQuery(pictureQuery(path));
}
