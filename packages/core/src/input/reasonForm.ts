import { z } from 'zod';

import { MAX_CHARS } from '../model/ranges';
import { paragraph } from './fields';
import type { Problem } from './problem';

export const reason = paragraph(MAX_CHARS.reason).min(1, 'required' satisfies Problem);

export const reasonForm = z.object({ reason });
