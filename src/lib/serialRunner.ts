/** Returns a function that runs each task after the previous one has finished. */
export function createSerialRunner(): (task: () => Promise<void>) => Promise<void> {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
