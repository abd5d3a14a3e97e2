import { z } from 'zod';

import { createPersistedStore } from './persistedStore';

const favouritesSchema = z.object({
  favourites: z.array(z.object({ shelterId: z.string(), addedAt: z.string() })),
});

/** The starred shelters, in the order in which they were added. */
export const useFavouritesStore = createPersistedStore<
  z.infer<typeof favouritesSchema>
>({
  name: 'favourites',
  version: 1,
  schema: favouritesSchema,
  initialState: { favourites: [] },
});

export function useIsFavourite(shelterId: string): boolean {
  return useFavouritesStore(({ favourites }) =>
    favourites.some(favourite => favourite.shelterId === shelterId),
  );
}

export function setFavourite(shelterId: string, isFavourite: boolean): void {
  useFavouritesStore.setState(({ favourites }) => {
    const others = favourites.filter(
      favourite => favourite.shelterId !== shelterId,
    );
    return {
      favourites: isFavourite
        ? [...others, { shelterId, addedAt: new Date().toISOString() }]
        : others,
    };
  });
}
