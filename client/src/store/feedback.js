import { create } from 'zustand';

const GLANCE_MS = 3000;
const REACT_MS = 10_000;

export const useFeedback = create(() => ({ toasts: [], question: null }));

let lastId = 0;

export const dismiss = (id) =>
  useFeedback.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));

/** Shows a toast. `lasting` ones stay longer and stack, so that each deletion can be taken back. */
export function notify(message, { tone = 'green', undo, lasting = Boolean(undo) } = {}) {
  const id = ++lastId;
  useFeedback.setState(({ toasts }) => ({
    toasts: [...toasts.filter((toast) => toast.lasting).slice(-2), { id, message, tone, undo, lasting }],
  }));
  setTimeout(() => dismiss(id), lasting || tone === 'red' ? REACT_MS : GLANCE_MS);
}

export const notifyFailure = (error) => notify(error.message, { tone: 'red' });

/** Asks `{title, message, confirmLabel, cancelLabel}` and resolves to whether the user agreed. */
export const confirm = (question) =>
  new Promise((resolve) => {
    const answer = (agreed) => {
      useFeedback.setState({ question: null });
      resolve(agreed);
    };
    useFeedback.setState({ question: { ...question, answer } });
  });

export const clearFeedback = () => useFeedback.setState(useFeedback.getInitialState());
