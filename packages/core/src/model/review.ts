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

/** Each kind has a queue, named by its plural. */
export type Queue = `${SubmissionKind | 'report'}s`;

export const STARS = { min: 1, max: 5 };
