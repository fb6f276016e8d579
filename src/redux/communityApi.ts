import type { communityRoutes } from '@tea/core/api/community';
import { api, endpointsOf } from './api';
import {
  change,
  cursorOf,
  onlyCursor,
  paged,
  shared,
  type PageRequest,
} from './communityEndpoints';

const call = endpointsOf<typeof communityRoutes>();

const byId = (id: string) => ({ params: { id } });

const communityApi = api.injectEndpoints({
  endpoints: (build) => ({
    brands: build.infiniteQuery({
      queryFn: call('GET /community/brands', (request: PageRequest<string>) => ({
        query: { q: request.queryArg, ...cursorOf(request) },
      })),
      ...paged,
    }),
    brand: build.query({ queryFn: call('GET /community/brands/:id', byId), ...shared }),
    teaTypes: build.infiniteQuery({
      queryFn: call(
        'GET /community/brands/:id/types',
        (request: PageRequest<{ id: string; q: string }>) => ({
          ...byId(request.queryArg.id),
          query: { q: request.queryArg.q, ...cursorOf(request) },
        }),
      ),
      ...paged,
    }),
    teaType: build.query({ queryFn: call('GET /community/types/:id', byId), ...shared }),
    sharedDoses: build.infiniteQuery({
      queryFn: call('GET /community/types/:id/doses', (request: PageRequest<string>) => ({
        ...byId(request.queryArg),
        query: cursorOf(request),
      })),
      ...paged,
    }),
    mySubmissions: build.infiniteQuery({ queryFn: call('GET /submissions', onlyCursor), ...paged }),
    withdrawDose: build.mutation({
      queryFn: call('DELETE /community/doses/:id', byId),
      ...change(),
    }),
    rateType: build.mutation({
      queryFn: call('POST /ratings', (body: { typeId: string; stars: number }) => ({ body })),
      ...change(),
    }),
  }),
});

export const {
  useBrandsInfiniteQuery,
  useBrandQuery,
  useTeaTypesInfiniteQuery,
  useTeaTypeQuery,
  useSharedDosesInfiniteQuery,
  useMySubmissionsInfiniteQuery,
  useWithdrawDoseMutation,
  useRateTypeMutation,
} = communityApi;
