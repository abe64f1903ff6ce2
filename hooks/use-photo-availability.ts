import { useQuery } from "@tanstack/react-query";
import { useServices } from "@/lib/app-context";
import type { Photo } from "@/models/photo";
import type { Availability } from "@/platform/photo-library";

/** Assumes "available" until the library answers, so that the image starts to load at once. */
export function usePhotoAvailability(photo: Photo): Availability {
  const { photoFileService } = useServices();
  const { data } = useQuery<Availability>({
    queryKey: ["photo-availability", photo.assetUri],
    queryFn: async () => (await photoFileService.getPhotoStatus(photo)).availability,
    initialData: "available",
  });
  return data;
}
