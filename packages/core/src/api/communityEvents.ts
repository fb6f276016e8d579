export type CommunityEvent = { type: 'moderation' } | { type: 'report' };
