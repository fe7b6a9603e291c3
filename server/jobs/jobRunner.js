function startJob(context, { run, intervalMs }) {
  let lastRun = Promise.resolve();
  let timer = null;
  let isStopped = false;

  // Chaining on the previous run keeps a job from overlapping itself.
  function runJob() {
    lastRun = lastRun
      .then(() => run(context))
      .catch((error) => context.logger.error({ err: error, job: run.name }, 'job failed'));
    return lastRun;
  }

  async function repeatJob() {
    await runJob();
    if (!isStopped) timer = setTimeout(repeatJob, intervalMs);
  }

  function stopJob() {
    isStopped = true;
    clearTimeout(timer);
    return lastRun;
  }

  repeatJob();
  return { runJob, stopJob };
}

/**
 * Runs each job now, and again `intervalMs` after each run ends. A failure is logged.
 *
 * @param {object} context
 * @param {{ run: (context: object) => Promise<void>, intervalMs: number }[]} jobs
 * @returns {{ runJobs: () => Promise<void>, stopJobs: () => Promise<void> }} `runJobs` runs every
 *   job once more, in the order of `jobs`.
 */
export function startJobs(context, jobs) {
  const startedJobs = jobs.map((job) => startJob(context, job));
  return {
    async runJobs() {
      for (const { runJob } of startedJobs) await runJob();
    },
    async stopJobs() {
      await Promise.all(startedJobs.map(({ stopJob }) => stopJob()));
    },
  };
}
