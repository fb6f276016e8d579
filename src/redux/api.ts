import type { Middleware, WithSlice } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';

import type { InputOf, ReplyOf } from '@tea/core/api/contract';
import type { systemRoutes } from '@tea/core/api/system';
import { selectAccount, socketEventReceived } from './accountSlice';
import type { Services } from './services/createServices';
import { failureOf, type Failure } from './services/network/ApiError';
import { announceInjection } from './sliceInjection';
import { lazyMiddleware, rootReducer, type RootState } from './store';
import { submissionSent } from './unsentSlice';

/** Gives the function that makes an endpoint's `queryFn` from one of a contract's routes. */
export const endpointsOf =
  <Contract>() =>
  <Key extends keyof Contract & string, Argument = void>(
    route: Key,
    inputOf: (argument: Argument) => InputOf<Contract[Key]>,
  ) =>
  async (
    argument: Argument,
    { extra, getState }: BaseQueryApi,
  ): Promise<{ data: ReplyOf<Contract[Key]> } | { error: Failure }> => {
    const accountId = selectAccount(getState() as RootState)?.id;
    try {
      const { http } = await (extra as Services).loadNetwork();
      return { data: await http.clientOf<Contract>(accountId)(route, inputOf(argument)) };
    } catch (error) {
      return { error: failureOf(error) };
    }
  };

const call = endpointsOf<typeof systemRoutes>();

/** The cache of what the server owns. Features inject their endpoints, and load it with them. */
export const api = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: ['Community', 'Places'],
  endpoints: (build) => ({
    config: build.query({ queryFn: call<'GET /config'>('GET /config', () => ({})) }),
  }),
});

export const { useConfigQuery } = api;

const keepCacheCurrent: Middleware =
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    const before = selectAccount(getState())?.id;
    const result = next(action);
    if (selectAccount(getState())?.id !== before) dispatch(api.util.resetApiState());
    if (socketEventReceived.match(action) && action.payload.type !== 'sync') {
      dispatch(api.util.invalidateTags(['Community', 'Places']));
    }
    if (submissionSent.match(action)) dispatch(api.util.invalidateTags(['Community']));
    return result;
  };

declare module './store' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  export interface LazySlices extends WithSlice<typeof api> {}
}

rootReducer.inject(api);
lazyMiddleware.addMiddleware(keepCacheCurrent, api.middleware);
announceInjection();
