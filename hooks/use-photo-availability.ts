import { useQuery } from "@tanstack/react-query";
import { useServices } from "@/lib/app-context";
import type { Photo } from "@/models/photo";
import type { Availability } from "@/platform/photo-library";

export const AVAILABILITY_QUERY_KEY = "photo-availability";

/** Assumes "available" until the library answers, so that the image starts to load at once. */
export function usePhotoAvailability(photo: Photo): Availability {
  const { photoFileService } = useServices();
  const { data } = useQuery<Availability>({
    queryKey: [AVAILABILITY_QUERY_KEY, photo.assetUri],
    queryFn: async () => (await photoFileService.getPhotoStatus(photo)).availability,
    initialData: "available",
  });
  return data;
}
