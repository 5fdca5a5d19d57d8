import { throttle } from 'es-toolkit/function/throttle';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/lib/services/types';

import type { TaskProgress, TaskOptions } from '../types';
import { CancelledError } from '../utils/cancellation';

const PROGRESS_INTERVAL_MS = 100;

export type TaskState<Result> =
  | { status: 'idle' }
  | { status: 'running'; progress: TaskProgress | null; isCancelling: boolean }
  | { status: 'finished'; result: Result }
  | { status: 'failed'; error: unknown };

/** Long work that goes on after its screen has closed. */
export interface Task<Result> {
  state: StoreApi<TaskState<Result>>;
  /** Does nothing while the task is running. It never rejects: `state` holds the outcome. */
  run(work: (options: TaskOptions) => Promise<Result>): Promise<void>;
  cancel(): void;
  /** Forgets the last outcome. */
  reset(): void;
}

export function createTask<Result>(services: Services): Task<Result> {
  const state = createStore<TaskState<Result>>(() => ({ status: 'idle' }));
  const isRunning = (): boolean => state.getState().status === 'running';
  let controller = new AbortController();

  async function run(work: (options: TaskOptions) => Promise<Result>): Promise<void> {
    if (isRunning()) return;
    controller = new AbortController();
    const onProgress = throttle(
      (progress: TaskProgress) => state.setState({ progress }),
      PROGRESS_INTERVAL_MS,
    );
    state.setState({ status: 'running', progress: null, isCancelling: false }, true);
    // A locked phone suspends the app.
    const allowSleep = services.keepScreenAwake();
    try {
      const result = await work({ signal: controller.signal, onProgress });
      state.setState({ status: 'finished', result }, true);
    } catch (error) {
      state.setState(
        error instanceof CancelledError ? { status: 'idle' } : { status: 'failed', error },
        true,
      );
    } finally {
      onProgress.cancel();
      allowSleep();
    }
  }

  return {
    state,
    run,
    cancel() {
      controller.abort();
      if (isRunning()) state.setState({ isCancelling: true });
    },
    reset() {
      if (!isRunning()) state.setState({ status: 'idle' }, true);
    },
  };
}
