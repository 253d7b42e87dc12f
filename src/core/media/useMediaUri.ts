import { useQuery } from '@tanstack/react-query';
import { useServices } from '../services/servicesContext';
import { readMediaDataUri } from './readMediaFile';

/** The data is a URI for `Image`, or null when the file is missing. */
export function useMediaUri(path: string) {
  const services = useServices();
  const { localFiles } = services;
  return useQuery({
    queryKey: ['mediaUri', path],
    queryFn: async () =>
      (await localFiles.hasFile(path))
        ? localFiles.getFileUri(path)
        : readMediaDataUri(services, path),
    staleTime: Infinity,
  });
}
