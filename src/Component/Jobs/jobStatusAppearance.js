export const JOB_STATUS_APPEARANCE = {
  scheduled: { icon: 'calendar-clock', tone: 'info' },
  in_progress: { icon: 'progress-wrench', tone: 'warning' },
  completed: { icon: 'check-circle', tone: 'success' },
  cancelled: { icon: 'cancel', tone: 'neutral' },
};

/** The action that advances an open job, by its status. */
export const NEXT_STATUS_ACTIONS = {
  scheduled: { action: 'start', label: 'Start', icon: 'play' },
  in_progress: { action: 'complete', label: 'Complete', icon: 'check' },
};
