import type { Dispatch } from '@reduxjs/toolkit';

import type { PageOf } from '@tea/core/api/paging';
import type { Message } from '@tea/core/text/message';
import { communityErrorText } from '@tea/core/text/messages/communityErrors';
import { failed, informed } from './noticeSlice';
import type { Failure } from './services/network/ApiError';

// Options that the community's and the moderators' endpoints share.

export type PageRequest<Argument = void> = { queryArg: Argument; pageParam: string };

export const cursorOf = ({ pageParam }: PageRequest<unknown>) => ({
  cursor: pageParam || undefined,
});

export const onlyCursor = (request: PageRequest) => ({ query: cursorOf(request) });

/** Others change these answers at any time, so a screen that opens always asks again. */
export const shared = { providesTags: ['Community'], keepUnusedDataFor: 0 } as const;

export const paged = {
  ...shared,
  infiniteQueryOptions: {
    initialPageParam: '',
    getNextPageParam: <Page extends PageOf<unknown>>({ next }: Page) => next,
  },
};

const isOutdated = (error: Failure) => error.code === 'alreadyDecided';

/** A change refreshes what is on screen. A failed one leaves it, with whatever was typed. */
export const change = (done?: Message) => ({
  invalidatesTags: (_: unknown, error?: Failure) =>
    !error || isOutdated(error) ? (['Community', 'Places'] as const) : [],
  async onQueryStarted(
    _: unknown,
    { dispatch, queryFulfilled }: { dispatch: Dispatch; queryFulfilled: Promise<unknown> },
  ) {
    await queryFulfilled.then(
      () => done && dispatch(informed(done)),
      ({ error }: { error: Failure }) =>
        isOutdated(error) && dispatch(failed(communityErrorText.alreadyDecided)),
    );
  },
});
