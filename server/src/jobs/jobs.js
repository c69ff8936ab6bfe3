import { oneAtATime } from '#domain';

/**
 * Periodic work. A job reads what is due from the database and claims it there, so it catches up after downtime
 * and is safe on any number of servers. A pass that fails is logged, and the next one tries again.
 */
export function createJobs({ log }) {
  const jobs = [];
  let stopped = false;

  return {
    /** @returns {() => Promise<void>} runs the job ahead of its time */
    add(name, everyMs, work) {
      const run = oneAtATime(async () => {
        try {
          if (!stopped) await work();
        } catch (err) {
          log.error({ err, job: name }, 'job failed');
        }
      });
      jobs.push({ everyMs, run });
      return run;
    },

    /** For a long pass to ask between its steps. */
    isStopped: () => stopped,

    start() {
      for (const job of jobs) {
        job.timer = setInterval(job.run, job.everyMs);
        job.run();
      }
    },

    async runNow() {
      for (const job of jobs) await job.run();
    },

    /** Resolves once the passes under way have finished. */
    async stop() {
      stopped = true;
      for (const job of jobs) clearInterval(job.timer);
      await Promise.all(jobs.map((job) => job.run()));
    },
  };
}
