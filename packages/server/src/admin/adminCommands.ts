import { moderatorCommands } from '../accounts/moderatorCommands';
import { placeCommands } from '../places/placeCommands';

export const adminCommands = [...moderatorCommands, ...placeCommands];
