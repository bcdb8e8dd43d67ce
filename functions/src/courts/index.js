export const commands = {
  saveCourtCalendar: () => import('./saveCourtCalendar.js'),
};

export const jobs = {
  applyCalendarToTasks: () => import('./applyCalendarToTasks.js'),
};
