import { z } from 'zod';

import { requiredLine } from './fields';

const MAX_EMAIL_CHARS = 254;

export const emailAddress = requiredLine(MAX_EMAIL_CHARS).toLowerCase().check(z.email());
