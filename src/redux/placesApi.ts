import type { Place, placeRoutes } from '@tea/core/api/places';
import type { Country } from '@tea/core/places/countries';
import type { Listing, Suggestion } from '@tea/core/places/placeInput';
import { sortByName } from '@tea/core/text/sortByName';
import { api, endpointsOf } from './api';

const call = endpointsOf<typeof placeRoutes>();

const fetchPage = call('GET /places', (query: { country: Country; cursor?: string }) => ({
  query,
}));

export const {
  usePlacesQuery,
  useAreasQuery,
  useSuggestPlaceMutation,
  usePlaceUnderReviewQuery,
  useReviewPlaceMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    /** All of a country's places, by name. Only the device can tell which are nearest. */
    places: build.query<Place[], Country>({
      async queryFn(country, context) {
        const places: Place[] = [];
        let cursor: string | undefined;
        do {
          const page = await fetchPage({ country, cursor }, context);
          if ('error' in page) return page;
          places.push(...page.data.items);
          cursor = page.data.next ?? undefined;
        } while (cursor);
        return { data: sortByName(places) };
      },
      providesTags: ['Places'],
    }),
    areas: build.query({ queryFn: call('GET /places/search', (q: string) => ({ query: { q } })) }),
    suggestPlace: build.mutation({
      queryFn: call('POST /suggestions', (body: Suggestion) => ({ body })),
      invalidatesTags: ['Community'],
    }),
    placeUnderReview: build.query({
      queryFn: call('GET /moderation/places/:id', (id: string) => ({ params: { id } })),
      keepUnusedDataFor: 0,
    }),
    reviewPlace: build.mutation({
      queryFn: call('PUT /moderation/places/:id', ({ id, ...body }: Listing & { id: string }) => ({
        params: { id },
        body,
      })),
      invalidatesTags: ['Community', 'Places'],
    }),
  }),
});
