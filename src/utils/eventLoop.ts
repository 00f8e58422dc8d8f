/** Lets the screen draw and pending input run. React Native resumes at the next frame, so call it once for a batch of work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
