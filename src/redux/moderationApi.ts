import type { InputOf } from '@tea/core/api/contract';
import type { moderationRoutes } from '@tea/core/api/moderation';
import type { PageOf } from '@tea/core/api/paging';
import type { ReviewItem } from '@tea/core/api/reviewItem';
import type { Queue } from '@tea/core/model/review';
import { communityNoticeText } from '@tea/core/text/messages/communityNotices';
import { api, endpointsOf } from './api';
import { change, onlyCursor, paged, shared } from './communityEndpoints';

type Contract = typeof moderationRoutes;
type Post = keyof Contract & `POST ${string}`;

const call = endpointsOf<Contract>();

const post = <Route extends Post>(route: Route) =>
  call(route, (input: InputOf<Contract[Route]>) => input);

export const {
  useReportMutation,
  useMyReportsInfiniteQuery,
  useBlockMutation,
  useBlockedInfiniteQuery,
  useUnblockMutation,
  useQueueLengthsQuery,
  useQueueInfiniteQuery,
  useApproveMutation,
  useRejectMutation,
  useResolveReportsMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    report: build.mutation({
      queryFn: post('POST /reports'),
      ...change(communityNoticeText.reported),
    }),
    myReports: build.infiniteQuery({ queryFn: call('GET /reports', onlyCursor), ...paged }),
    block: build.mutation({
      queryFn: post('POST /blocks'),
      ...change(communityNoticeText.blocked),
    }),
    blocked: build.infiniteQuery({ queryFn: call('GET /blocks', onlyCursor), ...paged }),
    unblock: build.mutation({
      queryFn: call('DELETE /blocks/:id', (id: string) => ({ params: { id } })),
      ...change(communityNoticeText.unblocked),
    }),
    queueLengths: build.query({
      queryFn: call<'GET /moderation/counts'>('GET /moderation/counts', () => ({})),
      ...shared,
    }),
    queue: build.infiniteQuery<PageOf<ReviewItem>, Queue, string>({
      queryFn: ({ queryArg: queue, pageParam }, context) =>
        call(`GET /moderation/${queue}`, onlyCursor)({ queryArg: undefined, pageParam }, context),
      ...paged,
    }),
    approve: build.mutation({ queryFn: post('POST /moderation/approve'), ...change() }),
    reject: build.mutation({ queryFn: post('POST /moderation/reject'), ...change() }),
    resolveReports: build.mutation({ queryFn: post('POST /moderation/reports'), ...change() }),
  }),
});
