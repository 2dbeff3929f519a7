import { pressButton, pressControl } from './interactions';

/** Chooses one option on each step, starting at the open one, and presses Next. */
export async function answerQuestions(optionTitles: string[]): Promise<void> {
  for (const title of optionTitles) {
    await pressControl('radio', title);
    await pressButton('Next');
  }
}
