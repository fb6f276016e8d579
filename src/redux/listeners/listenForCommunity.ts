import { communityNoticeText } from '@tea/core/text/messages/communityNotices';
import { socketEventReceived } from '../accountSlice';
import { launched } from '../events';
import { informed } from '../noticeSlice';
import type { StartListening } from '../store';
import { loadUnsent, sendAllUnsent } from '../submissionThunks';

export function listenForCommunity(listen: StartListening) {
  listen({ actionCreator: launched, effect: (_, { dispatch }) => dispatch(loadUnsent()) });

  listen({
    actionCreator: socketEventReceived,
    effect: async ({ payload: event }, { dispatch }) => {
      if ('status' in event) dispatch(informed(communityNoticeText[event.status]));
      if (event.type === 'ready') await dispatch(sendAllUnsent());
    },
  });
}
