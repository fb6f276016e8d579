import type { ReportOutcome, Status, SubmissionKind, Target } from '../model/review';

/** An author hears what became of an item, and a reporter what became of a report. */
export type CommunityEvent =
  | {
      type: 'moderation';
      kind: SubmissionKind;
      id: string;
      status: Exclude<Status, 'pending'>;
      reason: string | null;
    }
  | ({ type: 'report'; status: ReportOutcome } & Target);
