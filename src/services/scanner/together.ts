/** Like `Promise.all`, but a failure waits for the other jobs, which may still be using what the caller then frees. */
export async function together<Jobs extends unknown[]>(...jobs: Jobs) {
  await Promise.allSettled(jobs);
  return Promise.all(jobs);
}
