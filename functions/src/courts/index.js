import { applyCalendarToTasks } from './applyCalendarToTasks.js';
import { saveCourtCalendar } from './saveCourtCalendar.js';

export const commands = { saveCourtCalendar };

export const jobs = { applyCalendarToTasks };
