import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { createLineSchema, createListSchema, idParamsSchema, idSchema } from './fields';
import { MAX_NAME_LENGTH, MAX_PAGE_SIZE } from './limits';
import { mediaSchema } from './media';

const folderSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  ownerId: idSchema,
  ownerName: z.string(),
  name: z.string(),
  itemCount: z.int(),
  /** The newest item. */
  cover: mediaSchema.pick({ id: true, thumbUrl: true, thumbhash: true }).nullable(),
  /** Whether the caller may rename, delete, fill and empty the folder. */
  canEdit: z.boolean(),
});
export type Folder = z.infer<typeof folderSchema>;

export const folderFieldsSchema = z.object({
  name: createLineSchema(MAX_NAME_LENGTH, 'Give the folder a name.'),
});

const folderEndpoint = {
  access: 'member',
  params: idParamsSchema.extend({ folderId: idSchema }),
} as const;

const folderItemsEndpoint = {
  ...folderEndpoint,
  method: 'POST',
  body: z.object({
    mediaIds: z
      .array(idSchema)
      .min(1, 'Choose at least one photo or video.')
      .max(MAX_PAGE_SIZE, `Choose at most ${MAX_PAGE_SIZE} items at a time.`),
  }),
} as const;

export const folderEndpoints = {
  listFolders: {
    method: 'GET',
    path: '/events/:id/folders',
    summary: "List an event's folders by name",
    access: 'member',
    params: idParamsSchema,
    response: createListSchema(folderSchema),
  },
  createFolder: {
    method: 'POST',
    path: '/events/:id/folders',
    summary: 'Create a folder that every member can see',
    access: 'member',
    params: idParamsSchema,
    body: folderFieldsSchema,
    response: folderSchema,
    successStatus: 201,
  },
  renameFolder: {
    ...folderEndpoint,
    method: 'PATCH',
    path: '/events/:id/folders/:folderId',
    summary: 'Rename a folder, as its owner or a host',
    body: folderFieldsSchema,
    response: folderSchema,
  },
  deleteFolder: {
    ...folderEndpoint,
    method: 'DELETE',
    path: '/events/:id/folders/:folderId',
    summary: 'Delete a folder, as its owner or a host; its items stay in the album',
  },
  addFolderItems: {
    ...folderItemsEndpoint,
    path: '/events/:id/folders/:folderId/items',
    summary: 'Add items to a folder, as its owner or a host',
    /** `unavailableIds` were skipped, because the caller does not see them in the album. */
    response: z.object({ unavailableIds: z.array(idSchema) }),
  },
  removeFolderItems: {
    ...folderItemsEndpoint,
    path: '/events/:id/folders/:folderId/items/remove',
    summary: 'Remove items from a folder, as its owner or a host',
  },
} as const satisfies EndpointGroup;
