import { create } from "zustand";

import { describeError, UserError } from "../services/errors";

export type Notice = { message: string; isError?: boolean; action?: { label: string; run(): unknown } };

export type Question = {
  title: string;
  message?: string;
  /** The label of the button that says yes. */
  action: string;
  /** The label of the button that says no, or null for a message that only needs reading. */
  cancel?: string | null;
  destructive?: boolean;
};

export type TextRequest = {
  title: string;
  label: string;
  initial?: string;
  action?: string;
  /** The dialog stays open, with the message beside the field, when this throws. */
  save(text: string): Promise<unknown>;
};

type Feedback = {
  notice: Notice | null;
  question: (Question & { answer(yes: boolean): void }) | null;
  textRequest: TextRequest | null;
};

export const useFeedback = create<Feedback>(() => ({ notice: null, question: null, textRequest: null }));

export function showNotice(message: string, action?: Notice["action"]) {
  useFeedback.setState({ notice: { message, action } });
}

export function offerUndo(message: string, undo: () => unknown) {
  showNotice(message, { label: "Undo", run: undo });
}

export function reportError(error: unknown) {
  // A failed query quotes the values it was given; its cause does not.
  if (error instanceof Error && !(error instanceof UserError)) console.warn(error.cause ?? error);
  useFeedback.setState({ notice: { message: describeError(error), isError: true } });
}

/** Runs what a tap asked for. A failure is shown to the user and gives undefined. */
export async function attempt<T>(action: () => T | Promise<T>) {
  try {
    return await action();
  } catch (error) {
    reportError(error);
    return undefined;
  }
}

export function confirm(question: Question) {
  useFeedback.getState().question?.answer(false);
  return new Promise<boolean>((resolve) => {
    function answer(yes: boolean) {
      useFeedback.setState({ question: null });
      resolve(yes);
    }
    useFeedback.setState({ question: { ...question, answer } });
  });
}

export function confirmDelete(name: string, message = "This can't be undone.") {
  return confirm({ title: `Delete ${name}?`, message, action: "Delete", destructive: true });
}

export function confirmDiscard() {
  return confirm({ title: "Discard your changes?", action: "Discard", cancel: "Keep editing", destructive: true });
}

export function askForText(textRequest: TextRequest) {
  useFeedback.setState({ textRequest });
}
