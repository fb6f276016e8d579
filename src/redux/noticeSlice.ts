import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Message } from '@tea/core/text/message';

export type Notice = { message: Message; tone: 'info' | 'error' };

export const noticeSlice = createSlice({
  name: 'notice',
  initialState: null as Notice | null,
  reducers: {
    informed: (_, { payload }: PayloadAction<Message>): Notice => ({
      message: payload,
      tone: 'info',
    }),
    failed: (_, { payload }: PayloadAction<Message>): Notice => ({
      message: payload,
      tone: 'error',
    }),
    noticeDismissed: () => null,
  },
  selectors: { selectNotice: (notice) => notice },
});

export const { informed, failed, noticeDismissed } = noticeSlice.actions;
export const { selectNotice } = noticeSlice.selectors;
