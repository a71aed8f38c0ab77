import { useCallback, useState } from 'react';
import { getUserMessage } from '../services/user-error';
import { useRuntime } from './use-runtime';

type Task = () => unknown;

export interface TaskState {
  runTask(task: Task): Promise<void>;
  isRunning: boolean;
  errorMessage: string | undefined;
}

/** Runs a form's action and keeps its failure for an inline message. */
export function useTask(): TaskState {
  const [state, setState] = useState<Omit<TaskState, 'runTask'>>({
    isRunning: false,
    errorMessage: undefined,
  });
  const runTask = useCallback(async (task: Task) => {
    setState({ isRunning: true, errorMessage: undefined });
    try {
      await task();
      setState({ isRunning: false, errorMessage: undefined });
    } catch (error) {
      setState({ isRunning: false, errorMessage: getUserMessage(error) });
    }
  }, []);
  return { ...state, runTask };
}

/** Returns a function that runs an action outside a form and shows its failure as a toast. */
export function useToastOnError(): (task: Task) => Promise<void> {
  const { toasts } = useRuntime().stores;
  return useCallback(
    async (task) => {
      try {
        await task();
      } catch (error) {
        toasts.getState().showToast({ tone: 'danger', message: getUserMessage(error) });
      }
    },
    [toasts],
  );
}
