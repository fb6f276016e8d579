import { createHash, randomBytes } from 'node:crypto';

export const randomSecret = () => randomBytes(32).toString('base64url');

export const hashOf = (secret: string) => createHash('sha256').update(secret).digest('hex');
