/** `hidden` was published, and is withheld after reports until a moderator has looked. */
export const STATUSES = ['pending', 'published', 'hidden', 'rejected'] as const;
export type Status = (typeof STATUSES)[number];

const CONTENT_KINDS = ['brand', 'type', 'dose', 'place'] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];

/** What waits for a moderator. `name` is a display name. */
export const SUBMISSION_KINDS = [...CONTENT_KINDS, 'name'] as const;
export type SubmissionKind = (typeof SUBMISSION_KINDS)[number];

export const TARGET_TYPES = [...CONTENT_KINDS, 'user'] as const;
export type TargetType = (typeof TARGET_TYPES)[number];
export type Target = { targetType: TargetType; targetId: string };

export const REPORT_STATUSES = ['open', 'actioned', 'dismissed'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];
export type ReportOutcome = Exclude<ReportStatus, 'open'>;

export const QUEUES = ['brands', 'types', 'doses', 'places', 'names', 'reports'] as const;
export type Queue = (typeof QUEUES)[number];

export const STARS = { min: 1, max: 5 };
