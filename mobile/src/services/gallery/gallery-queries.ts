import { folderEndpoints, type Folder } from '@everyroll/contract/folders';
import { galleryEndpoints, type Facet } from '@everyroll/contract/gallery';
import {
  infiniteQueryOptions,
  queryOptions,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import type { ApiClient } from '@/services/api/api-client';
import { queryKeys } from '@/services/api/query-keys';

export const OWN_MEDIA_KEY = ['ownMedia'] as const;
export const GALLERY_ITEMS_KEY = ['galleryItems'] as const;

export function createFoldersQuery(api: ApiClient, eventId: string) {
  return queryOptions({
    queryKey: queryKeys.getResourceKey(eventId, 'folders'),
    queryFn: async () =>
      (await api.callEndpoint(folderEndpoints.listFolders, { params: { id: eventId } })).items,
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

/** Counts change with every upload, so they are fetched each time that a filter's sheet opens. */
export function createFacetQuery(api: ApiClient, eventId: string, facet: Facet) {
  const request = { params: { id: eventId }, query: { facet } };
  return queryOptions({
    queryKey: [...queryKeys.getResourceKey(eventId, 'filters'), facet],
    queryFn: async () => (await api.callEndpoint(galleryEndpoints.listFacetOptions, request)).items,
    staleTime: 0,
  });
}

export function createGalleryItemQuery(api: ApiClient, mediaId: string) {
  return queryOptions({
    queryKey: [...GALLERY_ITEMS_KEY, mediaId],
    queryFn: () => api.callEndpoint(galleryEndpoints.getGalleryItem, { params: { id: mediaId } }),
    gcTime: 0,
  });
}

export function createOwnMediaQuery(api: ApiClient, eventId: string | undefined) {
  return infiniteQueryOptions({
    queryKey: [...OWN_MEDIA_KEY, eventId],
    queryFn: ({ pageParam: cursor }) =>
      api.callEndpoint(galleryEndpoints.listOwnMedia, { query: { eventId, cursor } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    gcTime: 0,
  });
}

export function removeOwnItems(queryClient: QueryClient, mediaIds: Set<string>) {
  queryClient.setQueriesData<InfiniteData<{ items: { id: string }[] }>>(
    { queryKey: OWN_MEDIA_KEY },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.filter(({ id }) => !mediaIds.has(id)),
        })),
      },
  );
}

export function removeFolderCovers(queryClient: QueryClient, mediaIds: Set<string>) {
  queryClient.setQueriesData<Folder[]>(
    { predicate: ({ queryKey }) => queryKey.at(-1) === 'folders' },
    (folders) =>
      folders?.map((folder) =>
        folder.cover && mediaIds.has(folder.cover.id) ? { ...folder, cover: null } : folder,
      ),
  );
}
