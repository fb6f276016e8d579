import type { AdminCommand } from '../admin/adminCommand';

export const placeCommands: AdminCommand[] = [];
