import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Task, TaskState } from '../services/createTask';

/** Follows `task`. An outcome is forgotten when the screen that showed it closes. */
export function useTaskState<Result>(task: Task<Result>): TaskState<Result> {
  useEffect(() => () => task.reset(), [task]);
  return useStore(task.state);
}
